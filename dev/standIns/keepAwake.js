export function createKeepAwakeStandIn() {
  const activeTags = new Set();
  return {
    isActive: () => activeTags.size > 0,
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
  };
}

/** Caches `compute(object)` for as long as the immutable `object` is referenced. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) cache.set(object, compute(object));
    return cache.get(object);
  };
}

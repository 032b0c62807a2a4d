export function createFilesStandIn() {
  return { async clearCache() {} };
}

/**
 * Assign `{ name, bytes }` to `nextPickedFile` to answer the picker; null cancels it.
 * `sharedFiles` is the cache of exports.
 */
export function createFilesStandIn() {
  const files = {
    nextPickedFile: null,
    sharedFiles: [],
    async pickFile() {
      if (!files.nextPickedFile) return null;
      const { name, bytes } = files.nextPickedFile;
      return { name, size: bytes.length, readBytes: async () => bytes };
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    async clearCache() {
      files.sharedFiles = [];
    },
  };
  return files;
}

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const EXPORT_DIRECTORY_NAME = "Exports";
// expo-print and expo-document-picker leave their copies in the last two.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, "Print", "DocumentPicker"];

const UTI_BY_MIME_TYPE = {
  "application/json": "public.json",
  "application/pdf": "com.adobe.pdf",
  "application/zip": "public.zip-archive",
};

/** Resolves to the bytes of the cached `file`, and deletes it. */
export async function consumeFile(file) {
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const files = {
  /** Resolves to `{ name, size, readBytes() }`, or to null when the user cancels. */
  async pickFile() {
    // Android's picker hides files under a MIME filter, so the parsers check the content.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => consumeFile(file) };
  },

  /**
   * Opens the share sheet, and resolves when it closes, also on cancel. The file stays in the
   * cache because the receiving app may read it later.
   */
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },

  /** Deletes every cached copy of the user's data. */
  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

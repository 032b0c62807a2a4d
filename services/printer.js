import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { consumeFile, files } from "./files";

// expo-print defaults to US Letter, and on Android to the system's text size.
const A4_OPTIONS = { width: 595, height: 842, textZoom: 100 };

export const printer = {
  /** Prints `html`, which sets its own margins, to an A4 file `name` and opens the share sheet. */
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_OPTIONS });
    const bytes = await consumeFile(new File(uri));
    await files.shareFile({ name, mimeType: "application/pdf", bytes });
  },
};

const PRINT_FRAME_ID = "print-frame";

function pickFile() {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const [file] = input.files;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, size: file.size, readBytes });
    });
    input.click();
  });
}

async function downloadFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function removePrintFrame() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

// A page cannot create a PDF itself, so this opens the print dialog, which offers "Save as PDF".
async function openPrintDialog({ html }) {
  removePrintFrame();
  const frame = Object.assign(document.createElement("iframe"), {
    id: PRINT_FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

/** Returns the `files` and `printer` services on a browser's upload, download and print dialog. */
export function createBrowserFileServices() {
  return {
    files: { pickFile, shareFile: downloadFile, clearCache: async () => removePrintFrame() },
    printer: { sharePdf: openPrintDialog },
  };
}

const fs = require("node:fs/promises");

/** Presses the button `buttonName` and answers the file picker with `{ name, bytes }`. */
async function uploadFile(app, buttonName, { name, bytes }) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.press(buttonName);
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}

/** Presses the button `buttonName` and resolves to the downloaded `{ name, bytes }`. */
async function downloadFile(app, buttonName) {
  const downloading = app.page.waitForEvent("download");
  await app.press(buttonName);
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await fs.readFile(await download.path()) };
}

module.exports = { uploadFile, downloadFile };

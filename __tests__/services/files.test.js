import { getDocumentAsync } from "expo-document-picker";
import { entries } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { files } from "../../services/files";
import { printer } from "../../services/printer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// `entries` maps a URI to its bytes. As on a phone, create and delete throw on the wrong state.
jest.mock("expo-file-system", () => {
  const entries = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return entries.has(this.uri);
    }
    get size() {
      return entries.get(this.uri).length;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    }
    write(bytes) {
      entries.set(this.uri, bytes);
    }
    async bytes() {
      return entries.get(this.uri);
    }
    delete() {
      if (!entries.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return { entries, File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

const BYTES = Uint8Array.of(1, 2, 3);
const BACKUP_FILE = { name: "backup.json", mimeType: "application/json", bytes: BYTES };

beforeEach(() => {
  entries.clear();
  jest.clearAllMocks();
});

test("pickFile accepts every type and resolves to null on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("reading a picked file deletes its cached copy", async () => {
  const uri = "file:///cache/DocumentPicker/1.json";
  entries.set(uri, BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "a.json", uri }] });
  const file = await files.pickFile();
  expect(await file.readBytes()).toBe(BYTES);
  expect(entries.size).toBe(0);
});

test("shareFile shares a cached file with its MIME type and UTI", async () => {
  await files.shareFile(BACKUP_FILE);
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/Exports/backup.json", {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("shareFile replaces an earlier export of the same name", async () => {
  entries.set("file:///cache/Exports/backup.json", Uint8Array.of(9));
  await files.shareFile(BACKUP_FILE);
  expect(entries.get("file:///cache/Exports/backup.json")).toBe(BYTES);
});

test("clearCache deletes the directories with copies and nothing else", async () => {
  entries.set("file:///cache/Exports").set("file:///cache/Print").set("file:///cache/Fonts");
  await files.clearCache();
  expect([...entries.keys()]).toEqual(["file:///cache/Fonts"]);
});

describe("sharePdf", () => {
  beforeEach(() => {
    entries.set("file:///cache/Print/1.pdf", BYTES);
    printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf" });
    return printer.sharePdf({ name: "summary.pdf", html: "<p>" });
  });

  test("prints on A4 at 100% text size", () => {
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: "<p>",
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test("shares the PDF under its name", () => {
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/Exports/summary.pdf", {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  });
});

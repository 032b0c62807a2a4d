import { MAX_IMPORT_BYTES } from "../constants/limits";
import { TransferError } from "./TransferError";

const BYTES_PER_MEGABYTE = 1024 * 1024;

const SIGNATURE_BY_FORMAT = { pdf: "%PDF-", zip: "PK\x03\x04", sqlite: "SQLite format 3" };

/** Returns whether `bytes` begin like a file of `format`: "pdf", "zip" or "sqlite". */
export function hasSignature(bytes, format) {
  return [...SIGNATURE_BY_FORMAT[format]].every(
    (character, index) => bytes[index] === character.charCodeAt(0),
  );
}

export function assertWithinSizeLimit(byteCount, reason = "tooLarge") {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new TransferError(reason, { maximum: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE });
  }
}

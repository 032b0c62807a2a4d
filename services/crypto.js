import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const crypto = {
  createId: () => randomUUID(),
  /** Resolves to the SHA-256 digest of `text` in hexadecimal. */
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

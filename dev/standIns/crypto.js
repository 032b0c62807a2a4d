/** Uses the Web Crypto API, which both Node and browsers have. */
export function createCryptoStandIn() {
  return {
    createId: () => globalThis.crypto.randomUUID(),
    async computeSha256(text) {
      const digest = await globalThis.crypto.subtle.digest(
        "SHA-256",
        new TextEncoder().encode(text),
      );
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join(
        "",
      );
    },
  };
}

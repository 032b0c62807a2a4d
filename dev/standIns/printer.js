/** `sharedDocuments` holds the `{ name, html }` of every PDF request. */
export function createPrinterStandIn() {
  const sharedDocuments = [];
  return {
    sharedDocuments,
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}

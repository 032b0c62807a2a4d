/** Set `canOpenUrls` to false to simulate a device that cannot call. */
export function createLinksStandIn() {
  const links = {
    canOpenUrls: true,
    openedUrls: [],
    async openUrl(url) {
      if (!links.canOpenUrls) throw new Error(`No app handles url ${url}`);
      links.openedUrls.push(url);
    },
    openSystemSettings: async () => links.openedUrls.push("app-settings:"),
  };
  return links;
}

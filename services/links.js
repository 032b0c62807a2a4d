import * as Linking from "expo-linking";

export const links = {
  /** Rejects when no installed app handles `url`, such as tel: on a tablet. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

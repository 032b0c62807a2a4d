import "@expo/metro-runtime";
import { Platform } from "react-native";

// Each platform's module is loaded only there, since some native modules throw in a browser.
if (Platform.OS === "web") require("./browser/startInBrowser").startInBrowser();
else require("./phone/startOnPhone").startOnPhone();

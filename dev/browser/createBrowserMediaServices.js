import { createAudio } from "../../services/audio";
import { speech } from "../../services/speech";

/** expo-audio and expo-speech run in a browser, so the preview uses the real adapters. */
export function createBrowserMediaServices() {
  return { audio: createAudio(), speech };
}

import * as Speech from "expo-speech";

const SPEECH_RATE = 0.9;

export const speech = {
  /** `text` must be bundled text: Android may use a network voice. `language` has no region. */
  speak(text, language) {
    // Android queues utterances, so the previous one is stopped first.
    Speech.stop();
    Speech.speak(text, { language, rate: SPEECH_RATE });
  },
  stop: () => Speech.stop(),
};

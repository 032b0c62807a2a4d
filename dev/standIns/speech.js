/** `utterances` lists everything that was spoken. `isSpeaking` is true until `stop`. */
export function createSpeechStandIn() {
  const speech = {
    utterances: [],
    isSpeaking: false,
    speak(text, language) {
      speech.utterances.push({ text, language });
      speech.isSpeaking = true;
    },
    stop() {
      speech.isSpeaking = false;
    },
  };
  return speech;
}

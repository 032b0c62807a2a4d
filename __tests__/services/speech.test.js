import * as Speech from "expo-speech";
import { speech } from "../../services/speech";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("speak passes the language and a slow rate", () => {
  speech.speak("Solte", "pt");

  expect(Speech.speak).toHaveBeenCalledWith("Solte", { language: "pt", rate: 0.9 });
});

test("speak stops the previous utterance first", () => {
  speech.speak("Tense", "en");

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

test("stop ends the current utterance", () => {
  speech.stop();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

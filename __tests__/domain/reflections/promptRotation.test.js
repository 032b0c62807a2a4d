import { listPromptRotation } from "../../../domain/reflections/promptRotation";
import strings from "../../../locales/en/reflections.json";

function listPromptIds(overrides) {
  const input = { date: "2027-01-11", focusAreas: [], customPrompts: [], ...overrides };
  return listPromptRotation(input).map((prompt) => prompt.id);
}

function countOccurrences(ids, id) {
  return ids.filter((other) => other === id).length;
}

test("with no focus area, a cycle has 48 prompts", () => {
  expect(listPromptIds()).toHaveLength(48);
});

test("the prompts of a cycle are exactly those of the locale file", () => {
  expect(listPromptIds().sort()).toEqual(Object.keys(strings.prompts).sort());
});

test("a prompt of a focus area occurs three times in a cycle", () => {
  expect(countOccurrences(listPromptIds({ focusAreas: ["insomnia"] }), "windDown")).toBe(3);
});

test("a custom prompt occurs three times in a cycle", () => {
  const ids = listPromptIds({ customPrompts: [{ id: "garden", text: "How is the garden?" }] });

  expect(countOccurrences(ids, "garden")).toBe(3);
});

test("the next day starts on the second prompt of the cycle", () => {
  expect(listPromptIds({ date: "2027-01-12" })[0]).toBe(listPromptIds()[1]);
});

test("no prompt repeats within a week", () => {
  const ids = listPromptIds({ focusAreas: ["insomnia", "ocd"] });

  const repeats = ids.filter((id, index) => ids.slice(index + 1, index + 7).includes(id));

  expect(repeats).toEqual([]);
});

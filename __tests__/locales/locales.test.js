import { resources } from "../../locales/resources";

const TRANSLATED_LANGUAGES = ["es", "fr", "de", "pt"];

function flatten(value, path = []) {
  if (typeof value === "string") return [[path.join("."), value]];
  return Object.entries(value).flatMap(([key, child]) => flatten(child, [...path, key]));
}

function listPlaceholdersByKey(language) {
  const listPlaceholders = (text) => [...new Set(text.match(/\{\{.+?\}\}/g))].sort();
  return Object.fromEntries(
    flatten(resources[language]).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

function listKeysMatching(language, pattern) {
  return flatten(resources[language])
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

test.each(TRANSLATED_LANGUAGES)("%s has the keys and placeholders of en", (language) => {
  expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey("en"));
});

test.each(["en", ...TRANSLATED_LANGUAGES])("%s has no empty string", (language) => {
  expect(listKeysMatching(language, /^\s*$/)).toEqual([]);
});

test.each(["en", ...TRANSLATED_LANGUAGES])("%s has no exclamation mark", (language) => {
  expect(listKeysMatching(language, /!/)).toEqual([]);
});

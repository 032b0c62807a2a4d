import { memoizeByIdentity } from "../../utils/memoize";

function normalizeText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'")
    .toLowerCase();
}

const getSearchText = memoizeByIdentity(({ situation, thought, reframe, emotionName }) =>
  normalizeText([situation, thought, reframe, emotionName].join("\n")),
);

/** Returns the `records` that contain every word of `query`, ignoring case and accents. */
export function searchThoughtRecords({ records, query, nameByDistortion }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  const searchTextByDistortion = new Map(
    Object.entries(nameByDistortion).map(([distortion, name]) => [distortion, normalizeText(name)]),
  );
  return records.filter((record) =>
    words.every(
      (word) =>
        getSearchText(record).includes(word) ||
        searchTextByDistortion.get(record.distortion).includes(word),
    ),
  );
}

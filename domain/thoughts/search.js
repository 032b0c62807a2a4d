import { memoizeByIdentity } from "../../utils/memoize";
import { normalizeSearchText } from "../searchText";

const getSearchText = memoizeByIdentity(({ situation, thought, reframe, emotionName }) =>
  normalizeSearchText([situation, thought, reframe, emotionName].join("\n")),
);

/** Returns the `records` that contain every word of `query`, ignoring case and accents. */
export function searchThoughtRecords({ records, query, nameByDistortion }) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  const searchTextByDistortion = new Map(
    Object.entries(nameByDistortion).map(([distortion, name]) => [
      distortion,
      normalizeSearchText(name),
    ]),
  );
  return records.filter((record) =>
    words.every(
      (word) =>
        getSearchText(record).includes(word) ||
        searchTextByDistortion.get(record.distortion).includes(word),
    ),
  );
}

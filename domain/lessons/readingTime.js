// Slower than the usual 200 to 250, because anxiety, low mood and poor sleep slow reading down.
const WORDS_PER_MINUTE = 130;

/** Counts the words of `content`: a string, or an array or object that contains strings. */
export function countWords(content) {
  if (typeof content === "string") return content.split(" ").length;
  return Object.values(content).reduce((sum, child) => sum + countWords(child), 0);
}

export function computeReadingMinutes(lessonText) {
  return Math.ceil(countWords(lessonText) / WORDS_PER_MINUTE);
}

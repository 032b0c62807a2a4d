/** Returns the words of an HTML document, separated by single spaces. Entities stay encoded. */
export function getVisibleText(html) {
  return html
    .replace(/<style>.*<\/style>/s, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");
}

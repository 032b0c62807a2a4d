import { sortByField } from "../../utils/collections";

/** Returns `items` easiest first: by anticipatedSuds, then by order. */
export function sortLadderItems(items) {
  return sortByField(sortByField(items, "order"), "anticipatedSuds");
}

export function getNextOrder(items) {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

import { useMemo } from "react";
import { useServices, useStore } from "../../context/RuntimeContext";
import {
  deriveExposuresByItem,
  deriveSortedLadderItems,
  toggleLadderItemDone,
} from "../../store/exposures";
import { useDerivedState } from "../useDerivedState";

const NO_EXPOSURES = [];

/** Returns `getExposures(itemId)`: the finished exposures of a ladder item, oldest first. */
export function useItemExposures() {
  const exposuresByItem = useDerivedState(["exposures"], deriveExposuresByItem);
  return (itemId) => exposuresByItem.get(itemId) ?? NO_EXPOSURES;
}

export function useToggleDone() {
  const store = useStore();
  const { haptics } = useServices();
  return (item) => {
    haptics.playSelection();
    toggleLadderItemDone(store, item.id);
  };
}

export function useLadder() {
  const items = useDerivedState(["ladderItems"], deriveSortedLadderItems);
  return {
    hardestFirstItems: useMemo(() => [...items].reverse(), [items]),
    nextItem: items.find((item) => !item.done),
    doneCount: items.filter((item) => item.done).length,
  };
}

import { shallow } from "zustand/vanilla/shallow";

/** Calls `listener` when any value in the array `selectValues(state)` changes. Returns unsubscribe. */
export function subscribeToSelection(store, selectValues, listener) {
  let values = selectValues(store.getState());
  return store.subscribe((state) => {
    const nextValues = selectValues(state);
    if (shallow(values, nextValues)) return;
    values = nextValues;
    listener(state);
  });
}

import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useSelector } from "../context/RuntimeContext";

/**
 * Returns `derive(state, argument)`, recomputed only when one of the state fields in `fieldNames`
 * or `argument` changes. The state that `derive` receives holds only those fields.
 * `derive` must be a module-level function, and `argument` a primitive or a memoised object.
 */
export function useDerivedState(fieldNames, derive, argument) {
  const partialState = useSelector(
    useShallow((state) => Object.fromEntries(fieldNames.map((name) => [name, state[name]]))),
  );
  return useMemo(() => derive(partialState, argument), [derive, partialState, argument]);
}

import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { shallow } from "zustand/vanilla/shallow";
import { useStore } from "../../context/RuntimeContext";
import { subscribeToSelection } from "../../store/subscribeToSelection";

function pickFields(state, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, state[name]]));
}

/**
 * Returns the state fields in the module-level array `fieldNames`. It subscribes only while the
 * screen is focused, so a write elsewhere does not render a hidden screen.
 */
export function useStateWhileFocused(fieldNames) {
  const store = useStore();
  const [fields, setFields] = useState(() => pickFields(store.getState(), fieldNames));

  useFocusEffect(
    useCallback(() => {
      function updateFields(state) {
        const nextFields = pickFields(state, fieldNames);
        setFields((current) => (shallow(current, nextFields) ? current : nextFields));
      }
      updateFields(store.getState());
      return subscribeToSelection(store, (state) => pickFields(state, fieldNames), updateFields);
    }, [fieldNames, store]),
  );

  return fields;
}

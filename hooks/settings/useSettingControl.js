import { useStore } from "../../context/RuntimeContext";
import { updateSettings } from "../../store/settings";
import { useSetting } from "../useSetting";

/** Returns `{ value, onChange }` for the setting `name`. */
export function useSettingControl(name) {
  const store = useStore();
  return { value: useSetting(name), onChange: (value) => updateSettings(store, { [name]: value }) };
}

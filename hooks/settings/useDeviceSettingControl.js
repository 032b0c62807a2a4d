import { useSelector, useStore } from "../../context/RuntimeContext";
import { updateDeviceSettings } from "../../store/settings";

/** Returns `{ value, onChange }` for the device setting `name`. */
export function useDeviceSettingControl(name) {
  const store = useStore();
  return {
    value: useSelector((state) => state.deviceSettings[name]),
    onChange: (value) => updateDeviceSettings(store, { [name]: value }),
  };
}

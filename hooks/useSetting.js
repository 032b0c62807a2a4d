import { useSelector } from "../context/RuntimeContext";

export function useSetting(name) {
  return useSelector((state) => state.settings[name]);
}

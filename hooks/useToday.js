import { useSelector } from "../context/RuntimeContext";

export function useToday() {
  return useSelector((state) => state.today);
}

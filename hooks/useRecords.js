import { useSelector } from "../context/RuntimeContext";
import { selectRecord, selectRecords } from "../store/records";

/** Returns every record of the collection `name`, oldest first. Do not mutate the array. */
export function useRecords(name) {
  return useSelector((state) => selectRecords(state, name));
}

export function useRecord(name, id) {
  return useSelector((state) => selectRecord(state, name, id));
}

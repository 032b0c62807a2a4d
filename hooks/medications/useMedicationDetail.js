import { useMemo, useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { setMedicationStopped } from "../../store/medications";
import { useRecords } from "../useRecords";
import { useDoseDayList } from "./useDoseDayList";

export function useMedicationDetail({ id }) {
  const store = useStore();
  const allLogs = useRecords("doseLogs");
  const [section, setSection] = useState("doses");
  const logs = useMemo(
    () =>
      allLogs.filter((log) => log.medicationId === id && (section === "doses" || log.sideEffects)),
    [allLogs, id, section],
  );
  return {
    section,
    setSection,
    listProps: useDoseDayList(logs),
    resume: () => setMedicationStopped(store, id, false),
  };
}

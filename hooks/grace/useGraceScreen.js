import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { findActiveFreeze, getEarliestStartDate } from "../../domain/grace/freezes";
import { startFreeze } from "../../store/grace";
import { sortByField } from "../../utils/collections";
import { useDeleteConfirmation } from "../useDeleteConfirmation";
import { useRecords } from "../useRecords";
import { useToday } from "../useToday";

export function useGraceScreen() {
  const { t } = useTranslation("grace");
  const store = useStore();
  const today = useToday();
  const freezes = useRecords("graceFreezes");
  const confirmDelete = useDeleteConfirmation();
  const [chosenStartDate, setChosenStartDate] = useState(null);

  function start(reason) {
    startFreeze(store, { reason, startDate: chosenStartDate ?? undefined });
    setChosenStartDate(null);
  }

  return {
    isActive: findActiveFreeze(freezes) !== undefined,
    pastFreezes: sortByField(
      freezes.filter((freeze) => freeze.endDate),
      "startDate",
    ).reverse(),
    startDateProps: {
      value: chosenStartDate ?? today,
      minDate: getEarliestStartDate(freezes),
      maxDate: today,
      onChange: setChosenStartDate,
    },
    start,
    requestDelete: ({ id }, period) =>
      confirmDelete({
        collectionName: "graceFreezes",
        id,
        title: t("delete.title"),
        message: t("delete.message", { period }),
      }),
  };
}

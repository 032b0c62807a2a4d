import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useSelector, useServices, useStore } from "../../context/RuntimeContext";
import { parseLoopExport } from "../../dataTransfer/loop/parseLoopExport";
import {
  assignLoopHabitIds,
  countExcessHabits,
  planLoopImport,
} from "../../dataTransfer/loop/planLoopImport";
import { importLoopHabits } from "../../store/loop";
import { toggleItem } from "../../utils/collections";
import { useFileImport } from "../backup/useFileImport";
import { yieldToRenderer } from "../backup/yieldToRenderer";
import { useBackHandler } from "../useBackHandler";
import { useDerivedState } from "../useDerivedState";

const PLAN_STATE_FIELDS = ["habits", "habitHistories", "today"];
const PREVIEW_STEP_INDEX = -1;

/** useFileImport for a Loop export. Its `result` is the habits, with ids. */
export function useLoopFile() {
  const { crypto } = useServices();
  return useFileImport((bytes) =>
    assignLoopHabitIds(parseLoopExport(bytes).habits, crypto.computeSha256),
  );
}

// An archived habit was given up, so the user opts in to completing its form.
function isSelectedByDefault({ isUpToDate, archived, existingHabit }) {
  return !isUpToDate && (!archived || existingHabit !== undefined);
}

/** The preview, then one form step for each selected habit that is new, then the import. */
export function useLoopImport(loopHabits) {
  const { t } = useTranslation("loop");
  const store = useStore();
  const { showToast } = useFeedback();
  const plans = useDerivedState(PLAN_STATE_FIELDS, planLoopImport, loopHabits);
  const [selectedIds, setSelectedIds] = useState(() =>
    plans.filter(isSelectedByDefault).map(({ id }) => id),
  );
  const [stepIndex, setStepIndex] = useState(PREVIEW_STEP_INDEX);
  const [valuesById, setValuesById] = useState({});
  const [isImporting, setIsImporting] = useState(false);
  const isStartedRef = useRef(false);
  const isSelected = ({ id }) => selectedIds.includes(id);
  const selectedPlans = plans.filter(isSelected);
  const formPlans = selectedPlans.filter((plan) => !plan.existingHabit);
  const excessCount = useSelector((state) => countExcessHabits(state, selectedPlans));

  function goToPreviousStep() {
    if (!isImporting) setStepIndex(stepIndex - 1);
  }
  useBackHandler(stepIndex > PREVIEW_STEP_INDEX, goToPreviousStep);

  async function runImport(allValuesById) {
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    setIsImporting(true);
    await yieldToRenderer();
    // The widget can log a day at any time, so the plans are made again from the current state.
    const currentPlans = planLoopImport(store.getState(), loopHabits).filter(isSelected);
    const isStored = await importLoopHabits(store, {
      plans: currentPlans,
      valuesById: allValuesById,
    });
    router.dismissTo("/");
    if (isStored) showToast({ message: t("done") });
  }

  function goToNextStep(nextValuesById) {
    setValuesById(nextValuesById);
    if (excessCount > 0) setStepIndex(PREVIEW_STEP_INDEX);
    else if (stepIndex + 1 < formPlans.length) setStepIndex(stepIndex + 1);
    else runImport(nextValuesById);
  }

  return {
    plans,
    selectedPlans,
    excessCount,
    isImporting,
    stepIndex,
    stepCount: formPlans.length,
    stepPlan: formPlans[stepIndex],
    togglePlan: (id) => setSelectedIds((ids) => toggleItem(ids, id)),
    submitSelection: () => goToNextStep(valuesById),
    submitStep: (values) => goToNextStep({ ...valuesById, [formPlans[stepIndex].id]: values }),
    goToPreviousStep,
  };
}

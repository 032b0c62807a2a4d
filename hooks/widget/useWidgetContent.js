import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { deriveWidgetContent, selectWidgetInputs } from "../../widgets/widgetContent";

/** Returns what the home-screen widget shows now, and renders again when that changes. */
export function useWidgetContent() {
  const { t } = useTranslation();
  const store = useStore();
  useSelector(useShallow(selectWidgetInputs));
  return deriveWidgetContent({ state: store.getState(), t });
}

import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useSelector, useServices } from "../../context/RuntimeContext";
import { useDeviceSettingControl } from "../settings/useDeviceSettingControl";

export function useWidgetSettings() {
  const { t } = useTranslation("widget");
  const { widget } = useServices();
  const { showToast } = useFeedback();
  const isPinEnabled = useSelector((state) => state.deviceSettings.isPinEnabled);
  const habitNames = useDeviceSettingControl("areWidgetNamesShownWithPin");

  async function addWidget() {
    if (!(await widget.requestPin())) showToast({ message: t("settings.addManually") });
  }

  return { isSupported: widget.isSupported, isPinEnabled, habitNames, addWidget };
}

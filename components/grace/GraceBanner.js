import Snowflake from "lucide-react-native/icons/snowflake";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { endFreeze, selectActiveFreeze } from "../../store/grace";
import { Notice } from "../ui/Notice";

export function GraceBanner() {
  const { t } = useTranslation("grace");
  const store = useStore();
  const { formatDate } = useFormatters();
  const freeze = useSelector(selectActiveFreeze);
  if (!freeze) return null;
  return (
    <Notice
      icon={Snowflake}
      title={t("banner.title", { date: formatDate(freeze.startDate, "short") })}
      message={t(`banner.${freeze.reason}`)}
      actionLabel={t("end")}
      onAction={() => endFreeze(store)}
    />
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useServices } from "../../context/RuntimeContext";
import { createContactUrl } from "../../domain/crisis/crisisLines";

/** Returns the texts of `line` (see constants/crisisLines.js) and `contact`, which calls or texts it. */
export function useCrisisLine(line) {
  const { t } = useTranslation("crisis");
  const { links } = useServices();
  const { formatTime, formatTimestamp } = useFormatters();
  const [hasFailed, setHasFailed] = useState(false);
  const { number, label, isAmbulance, isText, keyword, hours, menuOption, note, fetchedAt } = line;

  return {
    name: label ?? t(isAmbulance ? "ambulance" : "emergencyServices"),
    actionLabel: t(isText ? "text" : "call", { number }),
    details: [
      isText && (keyword ? t("textKeyword", { keyword }) : t("textMessage")),
      hours && t("hours", { start: formatTime(hours.start), end: formatTime(hours.end) }),
      menuOption && t("menuOption", { option: menuOption }),
      note && t(`notes.${note}`),
      fetchedAt && t("lookedUp", { date: formatTimestamp(fetchedAt) }),
    ].filter(Boolean),
    error: hasFailed ? t(isText ? "cannotText" : "cannotCall", { number }) : null,
    contact() {
      setHasFailed(false);
      links.openUrl(createContactUrl(line)).catch(() => setHasFailed(true));
    },
  };
}

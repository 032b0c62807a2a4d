import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../ui/Icon";
import { OptionSheet } from "../ui/OptionSheet";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { getSeriesIcon, getSeriesName } from "./seriesPresentation";

export function SeriesPicker({ title, series, availableSeries, className, onChange }) {
  const { t } = useTranslation("insights");
  const [isOpen, setIsOpen] = useState(false);
  const name = getSeriesName(series, t);

  const createOption = (option) => ({
    value: option.id,
    label: getSeriesName(option, t),
    description: t(option.habit?.archived ? "archivedHabit" : `series.${option.kind}.source`),
    leading: <Icon icon={getSeriesIcon(option)} tone="textBody" />,
  });

  return (
    <>
      <Touchable
        aria-label={t("correlation.pickerLabel", { title, name })}
        className={`flex-row items-center gap-1.5 rounded-control bg-inset px-2.5 py-1.5 ${className}`}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={getSeriesIcon(series)} size={16} />
        <Typography variant="detail" weight={600} tone="textStrong" className="flex-1">
          {name}
        </Typography>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={availableSeries.map(createOption)}
          value={series.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

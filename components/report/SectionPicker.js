import { useTranslation } from "react-i18next";
import { REPORT_SECTIONS } from "../../domain/report/schemas";
import { toggleItem } from "../../utils/collections";
import { FieldError } from "../ui/FieldError";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";

/** `value` is the names of the selected sections. */
export function SectionPicker({ value, error, countBySection, onChange }) {
  const { t } = useTranslation("report");
  const describeCount = (count) =>
    count > 0 ? t("counts.entries", { count }) : t("nothingInPeriod");
  return (
    <>
      <RowGroup>
        {REPORT_SECTIONS.map((name) => (
          <SwitchRow
            key={name}
            title={t(`sections.${name}`)}
            subtitle={describeCount(countBySection[name])}
            isOn={value.includes(name)}
            onChange={() => onChange(toggleItem(value, name))}
          />
        ))}
      </RowGroup>
      <FieldError message={error} />
    </>
  );
}

import { useTranslation } from "react-i18next";
import { createTemplateValues, groupTemplates } from "../../domain/habits/templates";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { HabitIconTile } from "./HabitIconTile";

/** Calls `onSelect` with the habit form's values for the chosen template. */
export function TemplateList({ focusAreas, onSelect }) {
  const { t } = useTranslation("habits");
  return Object.entries(groupTemplates(focusAreas))
    .filter(([, templates]) => templates.length > 0)
    .map(([groupName, templates]) => (
      <Section key={groupName} title={t(`templates.${groupName}`)}>
        <RowGroup>
          {templates.map((template) => {
            const values = createTemplateValues(template, t);
            return (
              <ListRow
                key={template.id}
                leading={<HabitIconTile habit={template} />}
                title={values.name}
                subtitle={t("templates.smallestStep", { text: values.bronzeText })}
                onPress={() => onSelect(values)}
              />
            );
          })}
        </RowGroup>
      </Section>
    ));
}

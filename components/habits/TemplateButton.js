import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSetting } from "../../hooks/useSetting";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { TemplateList } from "./TemplateList";

export function TemplateButton({ onSelect }) {
  const { t } = useTranslation("habits");
  const focusAreas = useSetting("focusAreas");
  const [isOpen, setIsOpen] = useState(false);

  function select(values) {
    setIsOpen(false);
    onSelect(values);
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Sparkles}
        label={t("templates.open")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("templates.title")} onClose={() => setIsOpen(false)}>
          <TemplateList focusAreas={focusAreas} onSelect={select} />
        </Sheet>
      )}
    </>
  );
}

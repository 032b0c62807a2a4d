import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FOCUS_AREAS } from "../../constants/focusAreas";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { toggleItem } from "../../utils/collections";
import { OptionCard } from "../ui/OptionCard";

export function FocusAreaPicker() {
  const { t } = useTranslation();
  const { value, onChange } = useSettingControl("focusAreas");
  return (
    <View className="gap-2">
      {FOCUS_AREAS.map((area) => (
        <OptionCard
          key={area}
          role="checkbox"
          title={t(`focusAreas.${area}`)}
          isSelected={value.includes(area)}
          onPress={() => onChange(toggleItem(value, area))}
        />
      ))}
    </View>
  );
}

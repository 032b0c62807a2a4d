import ArrowDown from "lucide-react-native/icons/arrow-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Hourglass from "lucide-react-native/icons/hourglass";
import Repeat from "lucide-react-native/icons/repeat";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CYCLE_FIELDS } from "../../domain/analyses/schemas";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { LabelledText } from "../tools/LabelledText";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

const ICON_BY_FIELD = {
  trigger: Zap,
  compulsion: Repeat,
  shortTermRelief: CloudSun,
  longTermCost: Hourglass,
};

// The line that leads from the last stage back to the first is drawn one row at a time, so it
// follows cards of any height.
const RETURN_LINE_CLASSES = {
  first: "bottom-0 top-1/2 rounded-tl-card border-t-2",
  middle: "bottom-0 top-0",
  last: "bottom-1/2 top-0 rounded-bl-card border-b-2",
};

function CycleRow({ position, children }) {
  return (
    <View className="flex-row">
      <View className="w-8 items-end justify-center">
        <View
          className={`absolute left-0 right-1.5 border-l-2 border-therapy ${RETURN_LINE_CLASSES[position]}`}
        />
        {position === "first" && (
          <View className="-mr-0.5 mt-0.5">
            <Icon icon={ChevronRight} size={24} tone="therapy" />
          </View>
        )}
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

function getRowPosition(index) {
  if (index === 0) return "first";
  return index === CYCLE_FIELDS.length - 1 ? "last" : "middle";
}

export function CycleDiagram({ analysis }) {
  const { t } = useTranslation("analyses");
  const isCompact = useIsCompactLayout();
  return (
    <View>
      {CYCLE_FIELDS.map((fieldName, index) => (
        <View key={fieldName}>
          {index > 0 && (
            <CycleRow position="middle">
              <View className="items-center py-1">
                <Icon icon={ArrowDown} tone="therapy" />
              </View>
            </CycleRow>
          )}
          <CycleRow position={getRowPosition(index)}>
            <View className={`flex-row items-center gap-3 p-3.5 ${CARD_SURFACE_CLASS}`}>
              {!isCompact && <IconTile icon={ICON_BY_FIELD[fieldName]} tone="therapy" />}
              <View className="flex-1">
                <LabelledText label={t(`fields.${fieldName}.label`)} text={analysis[fieldName]} />
              </View>
            </View>
          </CycleRow>
        </View>
      ))}
    </View>
  );
}

import BookOpen from "lucide-react-native/icons/book-open";
import ChartLine from "lucide-react-native/icons/chart-line";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const TABS = [
  { routeName: "index", labelKey: "tabs.today", icon: Sun },
  { routeName: "tools", labelKey: "tabs.tools", icon: LayoutGrid },
  { routeName: "track", labelKey: "tabs.track", icon: NotebookPen },
  { routeName: "insights", labelKey: "tabs.insights", icon: ChartLine },
  { routeName: "learn", labelKey: "tabs.learn", icon: BookOpen },
];

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const selectedRouteName = state.routes[state.index].name;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-canvas px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const tone = isSelected ? "textStrong" : "textSubtle";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            className="flex-1 items-center gap-1 pb-2"
            onPress={() => navigation.navigate(routeName)}
          >
            <View
              className={`mb-1.5 h-0.5 w-6 ${isSelected ? "bg-textStrong" : "bg-transparent"}`}
            />
            <Icon icon={icon} size={22} tone={tone} />
            {/* Five labels share one row, so a label shrinks to fit instead of wrapping. */}
            <Typography variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { Section } from "../ui/Section";

/** One day of a diary's list. */
export function DaySection({ date, children }) {
  const { formatRelativeDate } = useFormatters();
  return (
    <View className="pb-3">
      <Section title={formatRelativeDate(date)}>{children}</Section>
    </View>
  );
}

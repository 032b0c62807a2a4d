import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { useFileExport } from "../../hooks/backup/useFileExport";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

/** A row that runs `shareExport` from dataTransfer/shareExports.js and shows that it is busy. */
export function ExportRow({ shareExport, subtitle, ...rowProps }) {
  const { t } = useTranslation("backup");
  const { colors } = useTheme();
  const { isExporting, startExport } = useFileExport(shareExport);
  const trailing = isExporting ? (
    <ActivityIndicator aria-hidden color={colors.textSubtle} />
  ) : (
    <Icon icon={Share} size={18} tone="textSubtle" />
  );
  return (
    <ListRow
      {...rowProps}
      aria-busy={isExporting}
      subtitle={isExporting ? t("preparing") : subtitle}
      trailing={trailing}
      onPress={() => startExport()}
    />
  );
}

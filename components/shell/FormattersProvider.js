import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { FormattersContext } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { selectFormatOptions } from "../../store/settings";
import { createFormatters } from "../../utils/formatters";

export function FormattersProvider({ children }) {
  const { t } = useTranslation();
  const options = useSelector(useShallow(selectFormatOptions));
  const formatters = useMemo(() => createFormatters({ t, ...options }), [options, t]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { describeTransferError } from "./describeTransferError";
import { yieldToRenderer } from "./yieldToRenderer";

/**
 * Returns `{ isExporting, startExport(options) }` for `shareExport(runtime, options)`. Success is
 * not announced, because the share sheet does not report whether the file was saved.
 */
export function useFileExport(shareExport) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const [isExporting, setIsExporting] = useState(false);
  const isExportingRef = useRef(false);

  async function startExport(options) {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    try {
      await yieldToRenderer();
      await shareExport(runtime, options);
    } catch (error) {
      const message = describeTransferError(error, { t, fallbackReason: "exportFailed" });
      showToast({ message, tone: "danger" });
    } finally {
      isExportingRef.current = false;
      setIsExporting(false);
    }
  }

  return { isExporting, startExport };
}

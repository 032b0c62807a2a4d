import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/RuntimeContext";
import { assertWithinSizeLimit } from "../../dataTransfer/fileChecks";
import { describeTransferError } from "./describeTransferError";
import { yieldToRenderer } from "./yieldToRenderer";

/**
 * Lets the user pick a file and holds `parse(bytes)` as `result`, or the cause as `errorMessage`.
 * PinGate keeps screens mounted, so both survive a lock while the picker is open.
 */
export function useFileImport(parse) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [{ error, ...importState }, setImportState] = useState({});
  const isBusyRef = useRef(false);

  async function chooseFile() {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    let file;
    try {
      file = await files.pickFile();
      if (!file) return;
      setImportState({ fileName: file.name, isChecking: true });
      assertWithinSizeLimit(file.size);
      const bytes = await file.readBytes();
      await yieldToRenderer();
      setImportState({ fileName: file.name, result: await parse(bytes) });
    } catch (importError) {
      setImportState({ fileName: file?.name, error: importError });
    } finally {
      isBusyRef.current = false;
    }
  }

  const errorMessage = error && describeTransferError(error, { t, fallbackReason: "unreadable" });
  return { ...importState, errorMessage, chooseFile };
}

import { useEffect, useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { deleteRecord, saveRecord, selectRecord } from "../../store/records";
import { useValidatedForm } from "./useValidatedForm";

/**
 * useValidatedForm with its values saved under `draftKey` on every change, so they survive Back
 * and a killed app. Values must be JSON: use null for an unset one. A submission removes the draft.
 * The key of a form that edits a record is `<collection name>:<record id>`, so that deleting the
 * record deletes the draft. Also returns `isDraftRestored` and `discardDraft`.
 */
export function useDraftForm({ draftKey, schema, defaultValues, onSubmit }) {
  const store = useStore();
  const [restoredDraft, setRestoredDraft] = useState(() =>
    selectRecord(store.getState(), "drafts", draftKey),
  );
  const { form, submit } = useValidatedForm({
    schema,
    defaultValues: { ...defaultValues, ...restoredDraft?.values },
    onSubmit(values) {
      if (onSubmit(values) === false) return false;
      deleteRecord(store, "drafts", draftKey);
      return true;
    },
  });

  useEffect(() => {
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        saveRecord(store, "drafts", { id: draftKey, values: JSON.parse(json) });
      },
    });
  }, [draftKey, form, store]);

  function discardDraft() {
    form.reset(defaultValues);
    deleteRecord(store, "drafts", draftKey);
    setRestoredDraft(undefined);
  }

  return { form, submit, isDraftRestored: restoredDraft !== undefined, discardDraft };
}

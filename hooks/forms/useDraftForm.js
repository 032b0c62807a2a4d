import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { omitUnchangedFields } from "../../domain/drafts/draftValues";
import { deleteRecord, saveRecord, selectRecord } from "../../store/records";
import { useValidatedForm } from "./useValidatedForm";

/**
 * useValidatedForm with its values saved under `draftKey` on every change, so they survive Back
 * and a killed app. Values must be JSON: use null for an unset one. A submission removes the draft.
 * The key of a form that edits a record is `<collection name>:<record id>`, so that deleting the
 * record deletes the draft. Also returns `isDraftRestored` and `discardDraft`.
 *
 * `volatileFieldNames` are the fields whose defaults can change while a draft exists, such as the
 * current time. They stay out of the draft until the user changes one of them.
 */
export function useDraftForm({
  draftKey,
  schema,
  defaultValues,
  volatileFieldNames = [],
  onSubmit,
}) {
  const store = useStore();
  const initialValuesRef = useRef(defaultValues);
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

  const saveDraft = useEffectEvent((formValues) => {
    const values = omitUnchangedFields(formValues, initialValuesRef.current, volatileFieldNames);
    saveRecord(store, "drafts", { id: draftKey, values });
  });

  useEffect(() => {
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        saveDraft(JSON.parse(json));
      },
    });
  }, [form]);

  function discardDraft() {
    initialValuesRef.current = defaultValues;
    form.reset(defaultValues);
    deleteRecord(store, "drafts", draftKey);
    setRestoredDraft(undefined);
  }

  return { form, submit, isDraftRestored: restoredDraft !== undefined, discardDraft };
}

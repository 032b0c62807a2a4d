import { router } from "expo-router";
import { useStore } from "../../context/RuntimeContext";
import { saveRecord } from "../../store/records";
import { goBack } from "../goBack";

/**
 * Returns the useStepForm options that update `record`, or that create a record dated now when
 * `record` is undefined. A new record opens at `<basePath>/<id>`, and `onCreated(id)` runs once it
 * is stored.
 */
export function useRecordSubmission({ collectionName, record, basePath, onCreated }) {
  const store = useStore();

  async function createRecord(values) {
    const id = store.createId();
    const saving = saveRecord(store, collectionName, { ...values, id, at: store.getTimestamp() });
    router.replace(`${basePath}/${id}`);
    if (await saving) onCreated?.(id);
  }

  function updateRecord(values) {
    saveRecord(store, collectionName, { ...record, ...values });
    goBack();
  }

  return {
    draftKey: `${collectionName}:${record?.id ?? "new"}`,
    canSaveEarly: record !== undefined,
    onSubmit: record ? updateRecord : createRecord,
  };
}

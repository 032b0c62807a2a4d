// storage-v1.json is what format version 1 stores. It is never regenerated: every later version
// must open it whole.
import { createStandInServices } from "../../dev/createStandInServices";
import { createKeyValueStorageStandIn } from "../../dev/standIns/keyValueStorage";
import { selectRecords } from "../../store/records";
import storedValues from "../fixtures/storage-v1.json";
import { loadStore } from "../support/createTestRuntime";

const DOCUMENT_NAMES = ["settings", "deviceSettings", "relapsePlan"];

const dataEntries = Object.entries(storedValues)
  .filter(([key]) => key.startsWith("cairnwell:data:"))
  .map(([key, text]) => ({ name: key.split(":")[3], value: JSON.parse(text) }));

async function loadVersion1State() {
  const keyValueStorage = createKeyValueStorageStandIn(storedValues);
  return (await loadStore({ ...createStandInServices(), keyValueStorage })).getState();
}

test("version 1 storage opens with nothing set aside", async () => {
  expect(await loadVersion1State()).toMatchObject({ loadStatus: "ready", quarantinedCount: 0 });
});

test.each(dataEntries.filter(({ name }) => DOCUMENT_NAMES.includes(name)))(
  "version 1 $name keeps every field",
  async ({ name, value }) => {
    expect((await loadVersion1State())[name]).toMatchObject(value);
  },
);

test.each(dataEntries.filter(({ name }) => !DOCUMENT_NAMES.includes(name)))(
  "version 1 $name keeps every record",
  async ({ name, value }) => {
    const expectedRecords = value.map((record) => expect.objectContaining(record));

    expect(selectRecords(await loadVersion1State(), name)).toEqual(
      expect.arrayContaining(expectedRecords),
    );
  },
);

import { zipSync } from "fflate";
import { BACKUP_COLLECTIONS } from "../../domain/backup/backupFile";
import { selectRecords } from "../../store/records";
import { selectLanguageTag } from "../../store/settings";
import {
  createLocalTimeColumns,
  createMetricColumns,
  createParentNameColumns,
} from "./derivedColumns";
import { formatCsv } from "./formatCsv";

// The archive is made to be shared, and a draft is text that the user has not chosen to save.
const TABLE_NAMES = Object.keys(BACKUP_COLLECTIONS).filter((name) => name !== "drafts");
// Compression would block the JavaScript thread for longer than all the other work together.
const COMPRESSION_LEVEL = 0;

function createFieldColumns(fields) {
  return Object.fromEntries(fields.map((field) => [field, (record) => record[field]]));
}

function createCollectionTable(state, name) {
  const { schema, parent } = BACKUP_COLLECTIONS[name];
  // A repeated key keeps its first position, which puts each parent's name beside its id.
  const columns = {
    ...createFieldColumns(parent ? ["id", parent.field] : ["id"]),
    ...createParentNameColumns(state, name),
    ...createLocalTimeColumns(state, name),
    ...createFieldColumns(Object.keys(schema.shape)),
    ...createMetricColumns(state, name),
  };
  return { name, columns, records: selectRecords(state, name) };
}

function createRelapsePlanTable({ relapsePlan }) {
  const records = Object.entries(relapsePlan ?? {})
    .filter(([, items]) => Array.isArray(items))
    .flatMap(([section, items]) =>
      items.map((item) => ({ section, item: [item], updatedAt: relapsePlan.updatedAt })),
    );
  const columns = createFieldColumns(["section", "item", "updatedAt"]);
  return { name: "relapsePlan", columns, records };
}

/** Returns the bytes of a ZIP with one CSV table per kind of record. */
export function createCsvArchive(state) {
  const hasDecimalComma = new Intl.NumberFormat(selectLanguageTag(state)).format(0.5).includes(",");
  const tables = [
    ...TABLE_NAMES.map((name) => createCollectionTable(state, name)),
    createRelapsePlanTable(state),
  ];
  const entries = tables.map(({ name, ...table }) => [
    `${name}.csv`,
    new TextEncoder().encode(formatCsv({ ...table, hasDecimalComma })),
  ]);
  return zipSync(Object.fromEntries(entries), { level: COMPRESSION_LEVEL });
}

import { z } from "zod";
import { FORMAT_VERSION } from "../domain/dataModel";
import { isDataKey, MANIFEST_KEY, parseDataKey } from "./keys";
import { parseJson } from "./validation";

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  generation: z.string().min(1),
  // Keys of earlier generations that could not be read. Cleanup never removes them.
  retainedKeys: z.array(z.string()).default([]),
});

export class NewerFormatError extends Error {
  constructor(formatVersion) {
    super(`Unsupported formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
}

export function createManifest(generation, retainedKeys = []) {
  return { formatVersion: FORMAT_VERSION, generation, retainedKeys };
}

/**
 * Returns `{ manifest, isStored }`. A missing or damaged manifest is rebuilt from the only
 * generation in `keys`, or for a new generation when there is no data.
 */
export async function readManifest({ keyValueStorage, keys, createId }) {
  const storedValue = keys.includes(MANIFEST_KEY)
    ? parseJson(await keyValueStorage.getItem(MANIFEST_KEY))
    : undefined;
  if (storedValue?.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedValue.formatVersion);
  }
  const result = manifestSchema.safeParse(storedValue);
  if (result.success) return { manifest: result.data, isStored: true };

  const generations = new Set(keys.filter(isDataKey).map((key) => parseDataKey(key).generation));
  if (generations.size > 1) {
    throw new Error(`Invalid manifest with ${generations.size} generations; expected at most 1`);
  }
  const [generation = createId()] = generations;
  return { manifest: createManifest(generation), isStored: false };
}

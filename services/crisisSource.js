import axios from "axios";
import { crisisRecordSchema } from "../domain/crisis/schemas";

const LOOKUP_TIMEOUT_MS = 5000;

async function requestRecord(lookupUrl, country) {
  // axios's `timeout` can measure idle time only, so an abort enforces the total deadline.
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
  try {
    const response = await axios.get(lookupUrl, {
      params: { country },
      withCredentials: false,
      signal: controller.signal,
    });
    return response.data;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** docs/privacy.md describes the request to `lookupUrl` and the expected reply. */
export function createCrisisSource(lookupUrl) {
  return {
    isConfigured: Boolean(lookupUrl),
    /** Resolves to `{ country, number, label }`. Rejects on a slow, failed or invalid reply. */
    async get(country) {
      if (!lookupUrl) throw new Error("lookupUrl is not configured");
      const record = crisisRecordSchema.parse(await requestRecord(lookupUrl, country));
      if (record.country !== country) {
        throw new Error(`Unexpected country ${record.country} in the reply; expected ${country}`);
      }
      return record;
    },
  };
}

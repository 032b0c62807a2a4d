import { CRISIS_LINES_BY_COUNTRY } from "../constants/crisisLines";

const DEADLINE_MS = 5000;

// From the range that Ofcom reserves for fiction.
const FAKE_LINE = { number: "0808 157 0192", label: "Example Helpline" };

function rejectWithStatus(status) {
  return Promise.reject(new Error(`Request failed with status code ${status}`));
}

const REPLIES = {
  // The default repeats the bundled line, so a preview shows a fictional number only on request.
  bundled(country) {
    const line = CRISIS_LINES_BY_COUNTRY[country]?.mainLine;
    return line ? { country, number: line.number, label: line.label } : rejectWithStatus(404);
  },
  record: (country) => ({ country, ...FAKE_LINE }),
  slow: () =>
    new Promise((_resolve, reject) =>
      setTimeout(() => reject(new Error(`No reply within ${DEADLINE_MS} ms`)), DEADLINE_MS),
    ),
  error: () => rejectWithStatus(500),
  forbidden: () => rejectWithStatus(403),
};

/** `replyName` is a key of REPLIES. */
export function createFakeCrisisSource(replyName = "bundled") {
  const requestedCountries = [];
  return {
    isConfigured: true,
    requestedCountries,
    async get(country) {
      requestedCountries.push(country);
      return REPLIES[replyName](country);
    },
  };
}

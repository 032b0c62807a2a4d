import { INITIAL_ATTEMPTS } from "../domain/pin/lockRules";
import { pinAttemptsSchema, pinCredentialSchema } from "../domain/pin/schemas";
import { parseJson } from "./validation";

const CREDENTIAL_KEY = "cairnwell.pin.credential";
const ATTEMPTS_KEY = "cairnwell.pin.attempts";

/** The only reader and writer of `secureStore`. Every method rejects when the device fails. */
export function createPinStorage({ secureStore, crypto }) {
  const readValue = async (key) => parseJson(await secureStore.getItem(key));
  const computeHash = (salt, pin) => crypto.computeSha256(`${salt}${pin}`);

  return {
    hasCredential: async () => (await secureStore.getItem(CREDENTIAL_KEY)) !== null,

    /** The salt and the hash are one value, so an interrupted change cannot separate them. */
    async writePin(pin) {
      const salt = crypto.createId();
      const hash = await computeHash(salt, pin);
      await secureStore.setItem(CREDENTIAL_KEY, JSON.stringify({ salt, hash }));
    },

    /** Also rejects when the credential is missing or damaged. */
    async isMatchingPin(pin) {
      const { salt, hash } = pinCredentialSchema.parse(await readValue(CREDENTIAL_KEY));
      return (await computeHash(salt, pin)) === hash;
    },

    readAttempts: async () =>
      pinAttemptsSchema.safeParse(await readValue(ATTEMPTS_KEY)).data ?? INITIAL_ATTEMPTS,

    writeAttempts: (attempts) => secureStore.setItem(ATTEMPTS_KEY, JSON.stringify(attempts)),

    async clear() {
      await secureStore.removeItem(ATTEMPTS_KEY);
      await secureStore.removeItem(CREDENTIAL_KEY);
    },
  };
}

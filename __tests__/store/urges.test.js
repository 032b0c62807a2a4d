import { deriveUrgeSummary } from "../../store/urges";
import { createTestServices, loadStore } from "../support/createTestRuntime";

test("deriveUrgeSummary leaves a session on a frozen day out of the means", async () => {
  const collections = {
    urgeSessions: [
      { id: "frozen", at: "2027-01-09T20:00:00.000Z", durationSec: 300, urgeStart: 10, urgeEnd: 9 },
      { id: "counted", at: "2027-01-10T20:00:00.000Z", durationSec: 300, urgeStart: 6, urgeEnd: 2 },
    ],
    graceFreezes: [
      { id: "flu", startDate: "2027-01-08", endDate: "2027-01-09", reason: "illness" },
    ],
  };
  const store = await loadStore(await createTestServices({ collections }));

  expect(deriveUrgeSummary(store.getState())).toMatchObject({ meanStart: 6, meanEnd: 2 });
});

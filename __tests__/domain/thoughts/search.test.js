import { searchThoughtRecords } from "../../../domain/thoughts/search";
import { createThoughtRecordFixture } from "../../support/therapyFixtures";

const records = [
  createThoughtRecordFixture({ id: "reply" }),
  createThoughtRecordFixture({
    id: "cafe",
    thought: "I can’t go to the café",
    distortion: "magnifying",
  }),
];
const nameByDistortion = {
  jumpingToConclusions: "Jumping to conclusions",
  magnifying: "Magnifying",
};

test.each([
  ["a blank query", " ", ["reply", "cafe"]],
  ["another case and no accent", "CAFE", ["cafe"]],
  ["a straight apostrophe", "can't", ["cafe"]],
  ["the name of a distortion", "jumping", ["reply"]],
  ["words from two fields", "evening angry", ["reply"]],
  ["one word that is absent", "evening xylophone", []],
])("searchThoughtRecords handles %s", (_, query, expectedIds) => {
  const matches = searchThoughtRecords({ records, query, nameByDistortion });
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

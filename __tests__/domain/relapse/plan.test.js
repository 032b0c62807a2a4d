import { createPhoneUrl } from "../../../domain/relapse/plan";
import { relapsePlanFormSchema } from "../../../domain/relapse/schemas";

const { green: itemsField, contacts: contactsField } = relapsePlanFormSchema.shape;

test.each([
  ["07700 900123", "tel:07700900123"],
  ["+44 (0)7700 900-123", "tel:+447700900123"],
])("createPhoneUrl turns %s into %s", (phoneNumber, expected) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expected);
});

test("the plan form drops blank and repeated items", () => {
  expect(itemsField.parse(["Walk", " ", "Walk "])).toEqual(["Walk"]);
});

test("the plan form rejects an item of 2,001 characters", () => {
  expect(itemsField.safeParse(["a".repeat(2001)]).success).toBe(false);
});

test.each([
  ["112", true],
  ["\u202a+44 7700\u2011900123\u202c", true],
  ["12", false],
  ["ask Mum 123", false],
])("the plan form's validity for the phoneNumber %s is %s", (phoneNumber, expected) => {
  expect(contactsField.safeParse([{ name: "Sam", phoneNumber }]).success).toBe(expected);
});

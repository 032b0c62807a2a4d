import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { nameField, textField, timestampField } from "../fields";

const MIN_PHONE_DIGIT_COUNT = 3;

const itemsField = z.array(textField).default([]);

export const relapsePlanSchema = z.object({
  green: itemsField,
  yellowSigns: itemsField,
  yellowActions: itemsField,
  redSigns: itemsField,
  redActions: itemsField,
  contacts: z.array(z.object({ name: nameField, phoneNumber: nameField })).default([]),
  updatedAt: timestampField,
});

// The form holds a whole list in one control, so the list carries the error. Blank rows are dropped.
const itemsFormField = z
  .array(z.string().trim())
  .refine((items) => items.every((item) => item.length <= MAX_TEXT_LENGTH), {
    params: { messageKey: "common:errors.tooLong", messageValues: { maximum: MAX_TEXT_LENGTH } },
  })
  .transform((items) => [...new Set(items.filter(Boolean))]);

// A number copied from the system's contacts can carry direction marks and non-breaking hyphens.
const PHONE_NUMBER_PATTERN = /^[\d\s+()./\-\u2010-\u2015\u200e\u202a-\u202e]+$/;

function isPhoneNumber(text) {
  return PHONE_NUMBER_PATTERN.test(text) && text.replace(/\D/g, "").length >= MIN_PHONE_DIGIT_COUNT;
}

const phoneNumberFormField = nameField.refine(isPhoneNumber, {
  params: { messageKey: "relapse:contacts.invalidNumber" },
});

export const relapsePlanFormSchema = z.object({
  green: itemsFormField,
  yellowSigns: itemsFormField,
  yellowActions: itemsFormField,
  redSigns: itemsFormField,
  redActions: itemsFormField,
  contacts: z.array(z.object({ name: nameField, phoneNumber: phoneNumberFormField })),
});

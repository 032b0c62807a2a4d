import { z } from "zod";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "../constants/limits";

export const idField = z.string().min(1);
export const dateField = z.iso.date();
export const timeField = z.iso.time({ precision: -1 });
/** An ISO timestamp in UTC. */
export const timestampField = z.iso.datetime();

export const nameField = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const optionalNameField = z.string().trim().max(MAX_NAME_LENGTH).default("");
export const textField = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
export const optionalTextField = z.string().trim().max(MAX_TEXT_LENGTH).default("");

export function createIntegerField(minimum, maximum) {
  return z.int().min(minimum).max(maximum);
}

/** Returns a field that is null when its value is absent. */
export function createNullableField(field) {
  return field.nullable().default(null);
}

import { z } from "zod";
import { HABIT_COLORS, HABIT_ICON_NAMES } from "../../constants/habitAppearance";
import {
  createIntegerField,
  createNullableField,
  dateField,
  idField,
  nameField,
  optionalNameField,
  optionalTextField,
  timeField,
  timestampField,
} from "../fields";
import { TIERS } from "./tiers";

export const DEFAULT_COIN_VALUE = 5;
export const MAX_COIN_VALUE = 100;
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const weekdaysField = z.array(createIntegerField(0, 6)).max(7);
const coinValueField = createIntegerField(0, MAX_COIN_VALUE).default(DEFAULT_COIN_VALUE);

export const habitFormSchema = z.object({
  name: nameField,
  identity: optionalNameField,
  goldText: nameField,
  silverText: nameField,
  bronzeText: nameField,
  anchor: nameField,
  microHabit: nameField,
  location: nameField,
  scheduleDays: weekdaysField.min(1),
  coinValue: coinValueField,
  icon: z.enum(HABIT_ICON_NAMES).default(HABIT_ICON_NAMES[0]),
  color: z.enum(HABIT_COLORS).default(HABIT_COLORS[0]),
  reminderTime: createNullableField(timeField),
});

export const habitSchema = habitFormSchema.extend({
  id: idField,
  archived: z.boolean().default(false),
  createdAt: timestampField,
  startDate: dateField.optional(),
  order: z.int().default(0),
  scheduleHistory: z
    .array(z.object({ untilDate: dateField, scheduleDays: weekdaysField }))
    .default([]),
});

export const habitLogFormSchema = z.object({ tier: z.enum(TIERS), note: optionalTextField });

export const habitLogSchema = habitLogFormSchema.extend({
  id: idField,
  habitId: idField,
  date: dateField,
  coinValue: coinValueField,
  createdAt: timestampField,
});

import { z } from "zod";
import { FOCUS_AREAS } from "../../constants/focusAreas";
import { LANGUAGES } from "../../constants/languages";
import { backupSettingsShape } from "../backup/schemas";
import { calmingSettingsShape } from "../calming/schemas";
import { crisisSettingsShape } from "../crisis/schemas";
import { createNullableField, timeField } from "../fields";
import { lessonSettingsShape } from "../lessons/schemas";
import { notificationDeviceSettingsShape } from "../notifications/schemas";
import { pinDeviceSettingsShape } from "../pin/schemas";
import { sleepSettingsShape } from "../sleep/schemas";
import { suggestionSettingsShape } from "../suggestions/schemas";
import { thoughtSettingsShape } from "../thoughts/schemas";
import { widgetDeviceSettingsShape } from "../widget/schemas";

export const THEMES = ["system", "light", "dark"];
export const DAY_START_TIMES = ["00:00", "01:00", "02:00", "03:00", "04:00", "05:00", "06:00"];

/** Settings that a backup carries. */
export const settingsSchema = z.object({
  // Null follows the device language.
  locale: createNullableField(z.enum(LANGUAGES)),
  theme: z.enum(THEMES).default("system"),
  dayStartTime: z.enum(DAY_START_TIMES).default("00:00"),
  isReminderEnabled: z.boolean().default(false),
  reminderTime: timeField.default("19:00"),
  focusAreas: z.array(z.enum(FOCUS_AREAS)).default([]),
  areScoresHidden: z.boolean().default(false),
  onboarded: z.boolean().default(false),
  disclaimerAccepted: z.boolean().default(false),
  ...backupSettingsShape,
  ...calmingSettingsShape,
  ...crisisSettingsShape,
  ...lessonSettingsShape,
  ...sleepSettingsShape,
  ...suggestionSettingsShape,
  ...thoughtSettingsShape,
});

/** Settings of this phone only: never exported, and left unchanged by an import. */
export const deviceSettingsSchema = z.object({
  ...notificationDeviceSettingsShape,
  ...pinDeviceSettingsShape,
  ...widgetDeviceSettingsShape,
});

import { z } from "zod";

export const notificationDeviceSettingsShape = {
  hasExplainedTimerNotifications: z.boolean().default(false),
  hasRequestedNotifications: z.boolean().default(false),
  areHabitNamesInReminders: z.boolean().default(false),
};

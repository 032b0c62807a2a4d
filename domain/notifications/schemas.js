import { z } from "zod";

export const notificationDeviceSettingsShape = {
  hasRequestedNotifications: z.boolean().default(false),
  areHabitNamesInReminders: z.boolean().default(false),
};

import { z } from "zod";

export const pinDeviceSettingsShape = { isPinEnabled: z.boolean().default(false) };

import { z } from "zod";

export const widgetDeviceSettingsShape = { areWidgetNamesShownWithPin: z.boolean().default(false) };

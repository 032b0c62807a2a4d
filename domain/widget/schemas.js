import { z } from "zod";
import { notificationDeviceSettingsShape } from "../notifications/schemas";

export const widgetDeviceSettingsShape = {
  ...notificationDeviceSettingsShape,
  areWidgetNamesShownWithPin: z.boolean().default(false),
};

import { z } from "zod";

export const lessonSettingsShape = { readLessonIds: z.array(z.string()).default([]) };

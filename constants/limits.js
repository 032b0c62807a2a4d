export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_ACTIVE_HABIT_COUNT = 100;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

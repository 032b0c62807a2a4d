export const LANGUAGES = ["en", "es", "fr", "de", "pt"];
export const DEFAULT_LANGUAGE = "en";

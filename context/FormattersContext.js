import { createContext, useContext } from "react";

export const FormattersContext = createContext(null);

/** Returns the functions of utils/formatters.js for the current language and device settings. */
export function useFormatters() {
  return useContext(FormattersContext);
}

import { createContext, useContext } from "react";

export const ThemeContext = createContext(null);

/** Returns `{ colorScheme, colors }`; `colors` is a palette from design/theme.js. */
export function useTheme() {
  return useContext(ThemeContext);
}

import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { useTheme } from "../../context/ThemeContext";

export function NavigationTheme({ children }) {
  const { colorScheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.canvas, card: colors.canvas },
    };
  }, [colorScheme, colors]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

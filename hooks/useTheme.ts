import { useColorScheme } from "react-native";
import { type Colors, THEMES } from "@/constants/theme";

export function useScheme(): keyof typeof THEMES {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return THEMES[useScheme()];
}

// Builds a style sheet once for each theme, and returns the hook that picks between them.
export function themed<Styles>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: build(THEMES.light), dark: build(THEMES.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

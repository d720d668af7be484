import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { themes } from "@/constants/theme";
import { ThemeContext } from "@/hooks/useTheme";
import { useAppSelector } from "@/store/hooks";

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const chosen = useAppSelector((state) => state.settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[chosen === "system" ? system : chosen];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
        {children}
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useThemeColor } from "heroui-native/hooks";
import { PortalHost } from "heroui-native/portal";
import { useEffect, useMemo, type ReactNode } from "react";
import { useUniwind } from "uniwind";

import { ModalBackground, ModalPresenceProvider } from "@/components/modal-presence";
import { ToastHost } from "@/components/toast-host";
import { COLOR_SCHEMES_BY_THEME } from "@/models/settings";

import { useBackgroundWork } from "./use-background-work";

export function MainStack(): ReactNode {
  useBackgroundWork();

  const isDark = COLOR_SCHEMES_BY_THEME[useUniwind().theme] === "dark";
  const background = useThemeColor("background");

  // The navigator and the native window show through during transitions and rotation.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ModalPresenceProvider>
        <BottomSheetModalProvider>
          <ModalBackground>
            <Stack screenOptions={{ headerShown: false }} />
          </ModalBackground>
        </BottomSheetModalProvider>
        <PortalHost />
      </ModalPresenceProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

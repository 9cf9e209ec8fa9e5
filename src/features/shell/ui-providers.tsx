import { HeroUINativeProviderRaw } from "heroui-native/provider-raw";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** What every component needs, also when the stores could not be created. */
export function UiProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>{children}</HeroUINativeProviderRaw>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

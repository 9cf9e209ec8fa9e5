import { cn } from "heroui-native/utils";
import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ScopedTheme } from "uniwind";

import { AppText } from "@/components/app-text";
import { LabeledSection } from "@/components/labeled-section";
import { STATE_CLASS_NAMES } from "@/features/deal-list/deal-row-content";
import { THEME_NAMES, type ThemeName } from "@/models/settings";

const STATE_ENTRIES = Object.entries(STATE_CLASS_NAMES);

/** A miniature deal list, drawn with the palette of `theme`. */
function ThemeMiniature({ theme }: { theme: ThemeName }): ReactNode {
  return (
    <ScopedTheme theme={theme}>
      <View className="h-22 gap-1 rounded-lg border border-(--palette-border) bg-(--palette-background) p-1.5">
        <View className="mb-0.5 h-1.5 w-2/5 rounded-full bg-(--palette-accent)" />
        {STATE_ENTRIES.map(([state, className]) => (
          <View key={state} className="flex-1 overflow-hidden rounded-sm bg-(--palette-surface)">
            <View className={`h-full w-[3px] ${className}`} />
          </View>
        ))}
      </View>
    </ScopedTheme>
  );
}

interface ThemePickerProps {
  value: ThemeName;
  onChange: (theme: ThemeName) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  return (
    <LabeledSection label="Theme">
      <View role="radiogroup" className="flex-row gap-2 rounded-xl bg-surface p-3">
        {THEME_NAMES.map((theme) => {
          const isSelected = theme === value;
          return (
            <Pressable
              key={theme}
              role="radio"
              aria-label={capitalize(theme)}
              aria-checked={isSelected}
              onPress={() => onChange(theme)}
              className="flex-1 gap-1 active:opacity-70"
            >
              <View
                className={cn(
                  "rounded-xl border-2 p-0.5",
                  isSelected ? "border-accent" : "border-transparent",
                )}
              >
                <ThemeMiniature theme={theme} />
              </View>
              <AppText
                variant="chip"
                tone={isSelected ? "default" : "muted"}
                className={cn("text-center", isSelected && "font-semibold")}
              >
                {capitalize(theme)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <View className="flex-row gap-4 px-2">
        {STATE_ENTRIES.map(([state, className]) => (
          <View key={state} className="flex-row items-center gap-1.5">
            <View className={`h-3 w-1 rounded-full ${className}`} />
            <AppText variant="caption" tone="muted">
              {capitalize(state)}
            </AppText>
          </View>
        ))}
      </View>
    </LabeledSection>
  );
}

import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type GlyphName } from "@/components/icon";
import { useBottomPadding } from "@/components/use-layout";
import { SelectionActionBar } from "@/features/deal-list/selection-bars";
import { useAppStores } from "@/store/app-context";

const TABS: { name: string; label: string; icon: GlyphName; activeIcon: GlyphName }[] = [
  { name: "index", label: "Featured", icon: "flame-outline", activeIcon: "flame" },
  { name: "search", label: "Search", icon: "search-outline", activeIcon: "search" },
  { name: "saved", label: "Saved", icon: "bookmark-outline", activeIcon: "bookmark" },
  { name: "scan", label: "Scan", icon: "barcode-outline", activeIcon: "barcode" },
  { name: "settings", label: "Settings", icon: "settings-outline", activeIcon: "settings" },
];

const MainTabBar = observer(function MainTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const { selection } = useAppStores();
  const paddingBottom = useBottomPadding();
  if (selection.listKind) return <SelectionActionBar />;

  function pressTab(index: number, name: string): void {
    // The list of the active tab listens for this event and scrolls to the top.
    navigation.emit({
      type: "tabPress",
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <View className="bg-background" style={{ paddingBottom }}>
      <View role="tablist" className="w-full max-w-140 flex-row self-center px-1">
        {TABS.map(({ name, label, icon, activeIcon }, index) => {
          const isActive = index === state.index;
          const tone = isActive ? "accent" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => pressTab(index, name)}
              className="min-h-12 flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon name={isActive ? activeIcon : icon} size={22} tone={tone} />
              <AppText
                variant="badge"
                tone={tone}
                maxFontSizeMultiplier={1.2}
                className={isActive ? "" : "font-medium"}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
});

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { HeaderIconButton } from "./header-buttons";

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center gap-2 pl-4 pr-3">
      {leading}
      <AppText
        role="heading"
        variant="pageTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

export function NavigateBackButton(): ReactNode {
  return <HeaderIconButton icon="chevron-back" label="Back" onPress={() => router.back()} />;
}

interface StackHeaderProps {
  title: string;
}

export function StackHeader({ title }: StackHeaderProps): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center px-3">
      <NavigateBackButton />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        className="mr-9 flex-1 text-center"
      >
        {title}
      </AppText>
    </View>
  );
}

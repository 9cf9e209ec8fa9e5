import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/lib/use-announcement";

import { AppText } from "./app-text";
import { Icon, type GlyphName } from "./icon";

interface NoticeBannerProps {
  icon: GlyphName;
  message: string;
}

export function NoticeBanner({ icon, message }: NoticeBannerProps): ReactNode {
  useAnnouncement(message);
  return (
    <View className="mx-3 mt-2 min-h-9 flex-row items-center gap-2 rounded-lg bg-surface-secondary px-3 py-1.5">
      <Icon name={icon} size={16} tone="default" />
      <AppText variant="chip" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

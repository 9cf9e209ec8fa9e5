import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton, type ActionButtonProps } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { Icon, type GlyphName } from "@/components/icon";
import { useAnnouncement } from "@/lib/use-announcement";

interface ScanNoticeProps {
  icon: GlyphName;
  title: string;
  description: string;
  action: ActionButtonProps;
  isError?: boolean;
}

/** A result that is not a product. It is compact enough to fit below the viewfinder. */
export function ScanNotice({
  icon,
  title,
  description,
  action,
  isError = false,
}: ScanNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-3 rounded-xl bg-surface p-3">
      <View className="flex-row items-center gap-3">
        <View className="size-14 items-center justify-center rounded-lg bg-surface-secondary">
          <Icon name={icon} size={26} tone={isError ? "danger" : "muted"} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{title}</AppText>
          <AppText selectable variant="message" tone="muted" numberOfLines={4}>
            {description}
          </AppText>
        </View>
      </View>
      <ActionButton {...action} />
    </View>
  );
}

import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { OutlineTag } from "@/components/outline-tag";
import { PriceLine } from "@/components/price-line";
import { Thumbnail } from "@/components/product-image";
import { formatCompactAge } from "@/lib/format-time";
import type { DealGroup, DisplayState } from "@/models/deal";
import { useAppDependencies, useAppStores } from "@/store/app-context";

import { DealByline } from "./deal-byline";
import { HighlightedText } from "./highlighted-text";

export const STATE_CLASS_NAMES: Record<DisplayState, string> = {
  unread: "bg-deal-unread",
  read: "bg-deal-read",
  saved: "bg-deal-saved",
};

interface DealRowContentProps {
  group: DealGroup;
  state: DisplayState;
  /** The search terms to highlight. */
  terms: string[] | undefined;
}

export const DealRowContent = observer(function DealRowContent({
  group,
  state,
  terms,
}: DealRowContentProps): ReactNode {
  const { clock, savedImages } = useAppStores();
  const { locale } = useAppDependencies();
  const { primary: deal, members } = group;
  const hasPrice = deal.priceCents !== null;
  const isRead = state === "read";

  return (
    <>
      <View
        testID={`strip-${state}`}
        className={`absolute inset-y-0 left-0 w-1 ${STATE_CLASS_NAMES[state]}`}
      />
      <Thumbnail
        recyclingKey={deal.id}
        uri={savedImages.getImageUri(deal)}
        name={deal.merchant ?? deal.sourceName}
      />
      <View className="flex-1">
        <View className="pr-6">
          <PriceLine price={deal} locale={locale} isMuted={isRead} />
        </View>
        <AppText
          variant="label"
          tone={isRead ? "muted" : "default"}
          numberOfLines={hasPrice ? 2 : 3}
          className={hasPrice ? "" : "pr-7"}
        >
          <HighlightedText text={deal.shortTitle} terms={terms} />
        </AppText>
        <View className="mt-auto flex-row items-center gap-1.5 pt-1">
          <AppText variant="caption" tone="muted" numberOfLines={1} className="shrink">
            <DealByline deal={deal} terms={terms} />
          </AppText>
          {members.length > 1 && <OutlineTag label={`+${members.length - 1}`} />}
          <AppText variant="caption" tone="muted" className="ml-auto">
            {formatCompactAge(deal.publishedAt, clock.now)}
          </AppText>
        </View>
      </View>
    </>
  );
});

import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/app-text";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { PriceLine } from "@/components/price-line";
import { ProductImage } from "@/components/product-image";
import { StateCard } from "@/components/state-message";
import { DealByline } from "@/features/deal-list/deal-byline";
import { formatDealPrice } from "@/lib/format-number";
import { joinDetails } from "@/lib/format-text";
import { formatRelativeTime } from "@/lib/format-time";
import type { Deal, DealGroup } from "@/models/deal";
import { useAppDependencies, useAppStores } from "@/store/app-context";

import { PreviewText } from "./preview-text";

interface DealPreviewProps {
  group: DealGroup;
  onShowDeal: (deal: Deal) => void;
  onShowFullView: () => void;
  onFindStores: () => void;
}

export const DealPreview = observer(function DealPreview({
  group,
  onShowDeal,
  onShowFullView,
  onFindStores,
}: DealPreviewProps): ReactNode {
  const { clock, network, savedImages } = useAppStores();
  const { locale } = useAppDependencies();
  const deal = group.primary;
  const otherDeals = group.members.filter(({ id }) => id !== deal.id);

  return (
    <ScrollView
      testID="deal-preview"
      contentContainerClassName="w-full max-w-170 gap-4 self-center px-3 pb-4"
    >
      <ProductImage
        uri={savedImages.getImageUri(deal)}
        fallback={<View />}
        // The smaller image keeps "Preview not available" in view on a small phone.
        className={`rounded-xl p-3 light:bg-surface ${deal.supportsPreview ? "h-56" : "h-32"}`}
      />

      <View className="gap-2.5 px-1">
        <View className="gap-1">
          <PriceLine isLarge price={deal} locale={locale} />
          <AppText selectable role="heading" variant="title">
            {deal.title}
          </AppText>
          <AppText variant="chip" tone="muted" className="font-normal">
            <DealByline deal={deal} /> · {formatRelativeTime(deal.publishedAt, clock.now)}
          </AppText>
        </View>
        {deal.supportsPreview && <PreviewText deal={deal} />}
      </View>

      {!deal.supportsPreview && (
        <StateCard
          icon="document-text-outline"
          title="Preview not available"
          description={`${deal.sourceName} doesn’t offer previews. ${network.isOffline ? "Save this deal to read it when you’re back online." : "Full view has the whole post."}`}
          action={
            network.isOffline
              ? undefined
              : { label: "Show full view", variant: "secondary", onPress: onShowFullView }
          }
        />
      )}

      <PreferenceGroup>
        <PreferenceRow icon="location-outline" title="Find nearby stores" onPress={onFindStores} />
      </PreferenceGroup>

      {otherDeals.length > 0 && (
        <PreferenceGroup label="Also posted on">
          {otherDeals.map((otherDeal) => (
            <PreferenceRow
              key={otherDeal.id}
              icon="newspaper-outline"
              title={otherDeal.sourceName}
              description={joinDetails(
                formatDealPrice(otherDeal, locale),
                formatRelativeTime(otherDeal.publishedAt, clock.now),
              )}
              onPress={() => onShowDeal(otherDeal)}
            />
          ))}
        </PreferenceGroup>
      )}
    </ScrollView>
  );
});

import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChipButton } from "@/components/chip-button";
import { Icon } from "@/components/icon";
import { LabeledSection } from "@/components/labeled-section";
import { SkeletonRows } from "@/components/skeleton-rows";
import { shortenGtin } from "@/domain/barcode/gtin";
import type { ProductQuery } from "@/domain/barcode/interpret-input";
import { getPriceCheckLinks } from "@/domain/url/price-check-links";
import { searchAllSources } from "@/features/deal-list/query-navigation";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import { formatQuantity } from "@/lib/format-number";
import { ERROR_REASON_LABELS } from "@/lib/format-text";
import { useAnnouncement } from "@/lib/use-announcement";
import { useAppDependencies, useAppStores } from "@/store/app-context";

import { ProductCard } from "./product-card";
import { ScanNotice } from "./scan-notice";

function PriceCheckLinks({ query }: { query: ProductQuery }): ReactNode {
  const { locale } = useAppDependencies();
  const { openBrowser } = useSystemLinks();
  const links = getPriceCheckLinks(query.isCode ? shortenGtin(query.text) : query.text, locale);
  return (
    <LabeledSection label="Check today’s price">
      <View className="flex-row flex-wrap gap-1.5">
        {links.map(({ name, url }) => (
          <ChipButton
            key={name}
            label={name}
            trailing={<Icon name="open-outline" size={13} tone="default" />}
            onPress={() => openBrowser(url)}
          />
        ))}
      </View>
    </LabeledSection>
  );
}

interface LookupResultsProps {
  query: ProductQuery;
  onTypeName: () => void;
}

export const LookupResults = observer(function LookupResults({
  query,
  onTypeName,
}: LookupResultsProps): ReactNode {
  const stores = useAppStores();
  const { outcome, retryLookup } = stores.scan;
  const subject = query.isCode ? query.text : `“${query.text}”`;
  const retryAction = { label: "Try again", onPress: () => void retryLookup() };
  useAnnouncement(outcome.status === "finished" ? outcome.products[0]?.title : undefined);

  if (outcome.status === "pending") {
    return (
      <LabeledSection label={`Looking up ${subject}`}>
        <SkeletonRows rowCount={1} accessibilityLabel="Loading products" />
      </LabeledSection>
    );
  }
  if (outcome.status === "offline") {
    return (
      <ScanNotice
        icon="cloud-offline-outline"
        title="You’re offline"
        description="Looking up a product needs a connection."
        action={retryAction}
      />
    );
  }
  if (outcome.status === "failed") {
    return (
      <>
        <ScanNotice
          isError
          icon="alert-circle-outline"
          title="Couldn’t look that up"
          description={ERROR_REASON_LABELS[outcome.reason]}
          action={retryAction}
        />
        <PriceCheckLinks query={query} />
      </>
    );
  }

  const [bestMatch, ...otherMatches] = outcome.products;
  const textSearchAction = query.isCode
    ? { label: "Search by name", onPress: onTypeName }
    : { label: "Search deals for this", onPress: () => searchAllSources(stores, query.text) };
  return (
    <>
      {bestMatch ? (
        <LabeledSection
          label={`${formatQuantity(outcome.products.length, "result")} for ${subject}`}
        >
          <ProductCard product={bestMatch} />
        </LabeledSection>
      ) : (
        <ScanNotice
          icon="search-outline"
          title="No product found"
          description={`Nothing matched ${subject}.`}
          action={textSearchAction}
        />
      )}
      <PriceCheckLinks query={query} />
      {otherMatches.length > 0 && (
        <LabeledSection label="More results">
          {otherMatches.map((product, index) => (
            <ProductCard key={index} product={product} />
          ))}
        </LabeledSection>
      )}
    </>
  );
});

import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { PriceLine } from "@/components/price-line";
import { Thumbnail } from "@/components/product-image";
import { getDisplayHost } from "@/domain/url/http-url";
import { searchAllSources } from "@/features/deal-list/query-navigation";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import type { ProductResult } from "@/models/product";
import { useAppDependencies, useAppStores } from "@/store/app-context";

export function ProductCard({ product }: { product: ProductResult }): ReactNode {
  const stores = useAppStores();
  const { locale } = useAppDependencies();
  const { openBrowser } = useSystemLinks();

  return (
    <View className="gap-3 rounded-xl bg-surface p-3">
      <View className="flex-row items-center gap-3">
        <Thumbnail uri={product.imageUrl} name={product.title} />
        <View className="flex-1 gap-0.5">
          <PriceLine price={product} locale={locale} />
          <AppText variant="label" numberOfLines={3}>
            {product.title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {getDisplayHost(product.detailUrl)}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          label="Search deals for this"
          onPress={() => searchAllSources(stores, product.title)}
          className="flex-1"
        />
        <ActionButton
          variant="secondary"
          label="View"
          trailingIcon="open-outline"
          onPress={() => openBrowser(product.detailUrl)}
        />
      </View>
    </View>
  );
}

import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { formatDiscount, formatPriceCents } from "@/lib/format-number";
import type { Currency } from "@/models/deal";
import type { DeviceLocale } from "@/models/dependencies";

import { AppText } from "./app-text";
import { useListWidth } from "./use-layout";

/** A row's margins, thumbnail, discount badge and bookmark. */
const ROW_FIXED_WIDTH = 220;
const PRICE_CHARACTER_WIDTH = 10;

/** Returns how many characters of price fit on the first line of a row. */
function useRowPriceLength(): number {
  const { fontScale } = useWindowDimensions();
  return (useListWidth() - ROW_FIXED_WIDTH) / (PRICE_CHARACTER_WIDTH * fontScale);
}

interface PriceLineProps {
  price: { priceCents: number | null; listPriceCents?: number | null; currency: Currency | null };
  locale: DeviceLocale;
  isLarge?: boolean;
  isMuted?: boolean;
}

/** The price, with the struck-through list price and the discount when there is a list price. */
export function PriceLine({
  price,
  locale,
  isLarge = false,
  isMuted = false,
}: PriceLineProps): ReactNode {
  const maxLength = useRowPriceLength();
  const { priceCents, listPriceCents = null, currency } = price;
  if (priceCents === null || currency === null) return null;

  const priceText = formatPriceCents(priceCents, currency, locale);
  const listPriceText = listPriceCents ? formatPriceCents(listPriceCents, currency, locale) : "";
  const fitsListPrice = isLarge || priceText.length + listPriceText.length <= maxLength;
  const priceTone = priceCents === 0 ? "success" : "default";

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <AppText variant={isLarge ? "display" : "price"} tone={isMuted ? "muted" : priceTone}>
        {priceText}
      </AppText>
      {listPriceCents !== null && fitsListPrice && (
        <AppText
          variant={isLarge ? "body" : "caption"}
          tone="muted"
          aria-label={`Was ${listPriceText}`}
          className="line-through"
        >
          {listPriceText}
        </AppText>
      )}
      {listPriceCents !== null && priceCents > 0 && (
        <View className="rounded-md bg-success/12 px-1.5 py-0.5">
          <AppText variant="badge" tone="success">
            {formatDiscount(priceCents, listPriceCents)}
          </AppText>
        </View>
      )}
    </View>
  );
}

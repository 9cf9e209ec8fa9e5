import type { ReactNode } from "react";
import { Text } from "react-native";

import type { Deal } from "@/models/deal";

import { HighlightedText } from "./highlighted-text";

interface DealBylineProps {
  deal: Deal;
  terms?: string[];
}

/** "Amazon · Slickdeals". Must be rendered inside a Text. */
export function DealByline({ deal, terms }: DealBylineProps): ReactNode {
  if (!deal.merchant) return deal.sourceName;
  return (
    <>
      <Text className="font-semibold">
        <HighlightedText text={deal.merchant} terms={terms} />
      </Text>
      {` · ${deal.sourceName}`}
    </>
  );
}

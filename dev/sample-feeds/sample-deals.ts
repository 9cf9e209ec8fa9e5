import { BUILT_IN_SOURCES } from "@/data/sources";
import type { SourceDefinition } from "@/models/source";

import { SAMPLE_PRODUCTS } from "./sample-products";

/** A deal is a pure function of its number, and a higher number is newer. */
export interface SampleDeal {
  dealNumber: number;
  name: string;
  merchant: string;
  /** Null for a sale of many products; "Free" or "$19.99" otherwise. */
  price: string | null;
  listPrice: string;
  emoji: string | null;
  features: string[];
}

/** Coprime with the number of products, so that a product repeats only after all others. */
const PRODUCT_STRIDE = 23;
/** Coprime with the length of POSTING_SOURCES, for the same reason. */
const SOURCE_STRIDE = 17;
const CROSS_POSTING_SOURCE_IDS = ["slickdeals", "dealnews", "bensbargains"];

/** Featured sources post three times as often as the others. */
const POSTING_SOURCES = BUILT_IN_SOURCES.flatMap((source) =>
  source.inFeatured ? [source, source, source] : [source],
);

function pickItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function getOriginalSource(dealNumber: number): SourceDefinition {
  return pickItem(POSTING_SOURCES, dealNumber * SOURCE_STRIDE);
}

export function isPostedBy(dealNumber: number, source: SourceDefinition): boolean {
  const originalSource = getOriginalSource(dealNumber);
  const isCrossPosted = dealNumber % 9 === 0 && originalSource.region === "US";
  return (
    originalSource.id === source.id ||
    (isCrossPosted && CROSS_POSTING_SOURCE_IDS.includes(source.id))
  );
}

export function createSampleDeal(dealNumber: number): SampleDeal {
  const product = pickItem(SAMPLE_PRODUCTS, dealNumber * PRODUCT_STRIDE);
  const round = Math.floor(dealNumber / SAMPLE_PRODUCTS.length);
  const brand = pickItem(product.brands, dealNumber);
  const discountPercent = 15 + ((dealNumber * 7) % 41);
  const dollars = Math.floor((product.listPrice * (100 - discountPercent)) / 100);
  const deal = {
    dealNumber,
    name: `${brand} ${product.name} (${pickItem(product.variants, round)})`,
    merchant: pickItem(product.merchants[getOriginalSource(dealNumber).region], dealNumber),
    price: `$${dollars.toLocaleString("en-US")}${pickItem([".99", "", ".49", ".99", ""], dealNumber + round)}`,
    listPrice: `$${product.listPrice.toLocaleString("en-US")}`,
    emoji: dealNumber % 13 === 5 ? null : product.emoji,
    features: product.features,
  };

  if (dealNumber % 11 === 4) {
    const event = pickItem(
      ["clearance", "weekend sale", "outlet event", "members’ sale"],
      dealNumber,
    );
    return {
      ...deal,
      price: null,
      name: `${brand} ${event}: up to ${discountPercent}% off the ${product.name} and more`,
    };
  }
  if (dealNumber % 53 === 7) {
    const game = `${pickItem(["Lantern", "Harbor", "Comet", "Thistle", "Ember"], dealNumber)} ${pickItem(["Tactics", "Drift", "Tales", "Keep", "Rally", "Quest", "Farm"], dealNumber)}`;
    const features = ["Yours to keep once claimed", "For PC and Mac"];
    return {
      ...deal,
      features,
      name: `${game}, this week’s game giveaway`,
      merchant: "Epic Games",
      price: "Free",
      listPrice: "$25",
      emoji: null,
    };
  }
  return deal;
}

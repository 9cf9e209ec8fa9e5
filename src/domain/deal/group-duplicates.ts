import memoize from "lodash/memoize";

import { getMerchantKey } from "@/domain/merchant/merchant-names";
import type { Deal } from "@/models/deal";

const MATCH_WINDOW_MS = 48 * 60 * 60 * 1000;
const MAX_PRICE_DIFFERENCE_CENTS = 100;
const MIN_SUBSET_WORD_COUNT = 4;

/** Maps a deal id to the members of its group, oldest first. Members share one array. */
export type MembersByDealId = ReadonlyMap<string, Deal[]>;

interface Group {
  first: Deal;
  members: Deal[];
}

const getCachedMerchantKey = memoize(getMerchantKey);

/** A total order, so that results never depend on the order of arrival. */
export function compareNewestFirst(left: Deal, right: Deal): number {
  return right.publishedAt - left.publishedAt || (left.id < right.id ? -1 : 1);
}

function isWordSubset(titleKey: string, otherTitleKey: string): boolean {
  if (titleKey.length > otherTitleKey.length) return false;
  const words = titleKey.split(" ");
  const otherWords = ` ${otherTitleKey} `;
  return (
    words.length >= MIN_SUBSET_WORD_COUNT && words.every((word) => otherWords.includes(` ${word} `))
  );
}

/** Compares two deals of one merchant and region; `later` was not published before `earlier`. */
function isTitleMatch(earlier: Deal, later: Deal): boolean {
  if (later.publishedAt - earlier.publishedAt > MATCH_WINDOW_MS) return false;
  if (earlier.titleKey === later.titleKey) return true;
  return (
    earlier.publisher !== later.publisher &&
    earlier.priceCents !== null &&
    later.priceCents !== null &&
    Math.abs(earlier.priceCents - later.priceCents) <= MAX_PRICE_DIFFERENCE_CENTS &&
    (isWordSubset(earlier.titleKey, later.titleKey) ||
      isWordSubset(later.titleKey, earlier.titleKey))
  );
}

/** Indexes groups by the title and whole-dollar price of their first member, per merchant and region. */
class GroupIndex {
  private readonly groupsByKey = new Map<string, Group[]>();

  add(group: Group): void {
    for (const key of this.getKeys(group.first, [0])) {
      const groups = this.groupsByKey.get(key);
      if (groups) groups.push(group);
      else this.groupsByKey.set(key, [group]);
    }
  }

  findMatch(deal: Deal): Group | undefined {
    // A price within a dollar can round down to the same dollar or to either neighbour.
    for (const key of this.getKeys(deal, [0, -1, 1])) {
      const match = this.groupsByKey.get(key)?.find(({ first }) => isTitleMatch(first, deal));
      if (match) return match;
    }
    return undefined;
  }

  private getKeys(
    { merchant, region, titleKey, priceCents }: Deal,
    dollarOffsets: number[],
  ): string[] {
    if (merchant === null || titleKey === "") return [];
    const scope = `${region} ${getCachedMerchantKey(merchant)}`;
    const priceKeys =
      priceCents === null
        ? []
        : dollarOffsets.map((offset) => `${scope} $${Math.floor(priceCents / 100) + offset}`);
    return [`${scope} ${titleKey}`, ...priceKeys];
  }
}

/**
 * Groups deals that share a canonical URL or match by title.
 * Titles are compared with a group's first member only, so matches never chain.
 */
export function groupDuplicates(deals: readonly Deal[]): MembersByDealId {
  const membersByDealId = new Map<string, Deal[]>();
  const groupsByUrl = new Map<string, Group>();
  const index = new GroupIndex();

  for (const deal of [...deals].sort(compareNewestFirst).reverse()) {
    let group = groupsByUrl.get(deal.canonicalUrl) ?? index.findMatch(deal);
    if (!group) {
      group = { first: deal, members: [] };
      index.add(group);
    }
    group.members.push(deal);
    groupsByUrl.set(deal.canonicalUrl, group);
    membersByDealId.set(deal.id, group.members);
  }
  return membersByDealId;
}

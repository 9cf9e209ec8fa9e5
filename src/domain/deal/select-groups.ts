import type { Deal, DealGroup } from "@/models/deal";

import type { MembersByDealId } from "./group-duplicates";

/**
 * Returns one group for each set of duplicates in `deals`, ordered by first occurrence.
 * The primary is the deal in `deals` whose source has the lowest sortOrder.
 */
export function selectGroups(
  deals: Deal[],
  membersByDealId: MembersByDealId,
  sortOrdersBySourceId: ReadonlyMap<string, number>,
): DealGroup[] {
  const getSortOrder = (deal: Deal): number => sortOrdersBySourceId.get(deal.sourceId) ?? Infinity;

  const primariesByMembers = new Map<Deal[], Deal>();
  for (const deal of deals) {
    const members = membersByDealId.get(deal.id) ?? [deal];
    const primary = primariesByMembers.get(members);
    if (!primary || getSortOrder(deal) < getSortOrder(primary)) {
      primariesByMembers.set(members, deal);
    }
  }
  return Array.from(primariesByMembers, ([members, primary]) => ({ primary, members }));
}

export interface HeldGroups {
  groups: DealGroup[];
  /** Number of current groups that are not in `groups`. */
  pendingGroupCount: number;
}

/** Keeps the rows and order of `snapshot`, with the members and edits of `currentGroups`. */
export function holdGroupOrder(snapshot: DealGroup[], currentGroups: DealGroup[]): HeldGroups {
  const groupsByDealId = new Map(
    currentGroups.flatMap((group) => group.members.map(({ id }) => [id, group] as const)),
  );
  const pendingGroups = new Set(currentGroups);

  const groups = snapshot.map((heldGroup) => {
    const group = groupsByDealId.get(heldGroup.primary.id);
    const primary = group?.members.find(({ id }) => id === heldGroup.primary.id);
    if (!group || !primary) return heldGroup;
    pendingGroups.delete(group);
    return primary === group.primary ? group : { primary, members: group.members };
  });
  return { groups, pendingGroupCount: pendingGroups.size };
}

import type { Deal, DealGroup } from "@/models/deal";

import type { MembersByDealId } from "./group-duplicates";

/**
 * Returns one group for each set of duplicates in `deals`, in the order of `deals`.
 * The primary is the deal in `deals` whose source has the lowest sortOrder.
 */
export function selectGroups(
  deals: Deal[],
  membersByDealId: MembersByDealId,
  sortOrdersBySourceId: ReadonlyMap<string, number>,
): DealGroup[] {
  const getSortOrder = (deal: Deal): number => sortOrdersBySourceId.get(deal.sourceId) ?? Infinity;
  const candidates = deals.map((deal) => ({
    primary: deal,
    members: membersByDealId.get(deal.id) ?? [deal],
  }));

  const primariesByMembers = new Map<Deal[], Deal>();
  for (const { primary, members } of candidates) {
    const current = primariesByMembers.get(members);
    if (!current || getSortOrder(primary) < getSortOrder(current)) {
      primariesByMembers.set(members, primary);
    }
  }
  return candidates.filter(({ primary, members }) => primariesByMembers.get(members) === primary);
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

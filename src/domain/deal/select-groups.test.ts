import type { Deal } from "@/models/deal";
import { buildDeal } from "@test/builders";

import { holdGroupOrder } from "./select-groups";

const buildGroup = (primary: Deal, ...others: Deal[]) => ({
  primary,
  members: [primary, ...others],
});
const kettle = buildDeal("Kettle");
const lamp = buildDeal("Lamp");

it("counts an arrival instead of listing it", () => {
  expect(holdGroupOrder([buildGroup(kettle)], [buildGroup(lamp), buildGroup(kettle)])).toEqual({
    groups: [buildGroup(kettle)],
    pendingGroupCount: 1,
  });
});

it("adds an arriving duplicate to the held row", () => {
  const duplicate = buildDeal("Kettle again");
  expect(holdGroupOrder([buildGroup(kettle)], [buildGroup(duplicate, kettle)])).toEqual({
    groups: [{ primary: kettle, members: [duplicate, kettle] }],
    pendingGroupCount: 0,
  });
});

it("shows an edit in the held row", () => {
  const editedGroup = buildGroup({ ...kettle, priceCents: 2500 });
  expect(holdGroupOrder([buildGroup(kettle)], [editedGroup]).groups).toEqual([editedGroup]);
});

it("keeps the row of an evicted deal", () => {
  expect(holdGroupOrder([buildGroup(kettle)], []).groups).toEqual([buildGroup(kettle)]);
});

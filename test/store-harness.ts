import type { DealGroup } from "@/models/deal";
import type { SourceDefinition } from "@/models/source";
import { createAppStores } from "@/store/app-stores";
import type { DealListStore } from "@/store/deal-list-store";

import { createStoreDependencies, type ItemsByKey } from "./store-dependencies";

/** Creates stores whose feed client serves `itemsByKey`, without fetching. */
export async function createTestStores(itemsByKey: ItemsByKey = {}, sources?: SourceDefinition[]) {
  const dependencies = createStoreDependencies(itemsByKey, sources);
  const stores = await createAppStores(dependencies);
  return { ...stores, stores, dependencies, feedClient: dependencies.feedClient };
}

/** Creates stores and completes their first refresh. */
export async function createLoadedStores(itemsByKey: ItemsByKey, sources?: SourceDefinition[]) {
  const app = await createTestStores(itemsByKey, sources);
  await app.refresh.refreshStaleSources();
  app.feedClient.requestedKeys.length = 0;
  return app;
}

export function getTitles(list: DealListStore): string[] {
  return list.groups.map(({ primary }) => primary.title);
}

export function getGroup(list: DealListStore, title: string): DealGroup {
  const group = list.groups.find(({ primary }) => primary.title === title);
  if (!group) throw new Error(`No such row: list=${list.kind}, title=${title}`);
  return group;
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function advanceSystemTime(durationMs: number): void {
  const now = Date.now();
  jest.spyOn(Date, "now").mockReturnValue(now + durationMs);
}

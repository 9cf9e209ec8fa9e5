import noop from "lodash/noop";
import { runInAction } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { evictOldestDeals, upsertDeals } from "@/database/deal-repository";
import { updateSourceStatus } from "@/database/source-repository";
import { parseDeals } from "@/domain/deal/parse-deals";
import type { Deal } from "@/models/deal";
import type { FeedClient } from "@/models/dependencies";
import { FetchError, getErrorReason, type FetchErrorReason } from "@/models/fetch-error";
import type { Source, SourceFetchStatus } from "@/models/source";

import type { DealSelectionStore } from "./deal-selection-store";
import type { DealStore } from "./deal-store";
import type { NetworkStore } from "./network-store";
import type { RequestQueue } from "./request-queue";
import type { SourceStore } from "./source-store";

interface SourceFetcherContext {
  database: AppDatabase;
  feedClient: FeedClient;
  requestQueue: RequestQueue;
  network: NetworkStore;
  sources: SourceStore;
  deals: DealStore;
  selection: DealSelectionStore;
}

/** Downloads, parses and commits one source, independently of all others. */
export class SourceFetcher {
  constructor(private readonly context: SourceFetcherContext) {}

  /**
   * Never rejects: a failure is recorded in the source's status.
   * The request is skipped when `isStillRequired` returns false once a slot is free.
   */
  async fetchSource(source: Source, isStillRequired: () => boolean): Promise<void> {
    const { feedClient, requestQueue, network } = this.context;
    let durationMs = 0;

    // Only the download occupies a slot, so parsing and writing never delay the next request.
    const downloadBody = async (): Promise<string | null> => {
      if (network.isOffline || !isStillRequired()) return null;
      const startedAt = Date.now();
      return feedClient.fetchFeed(source).finally(() => (durationMs = Date.now() - startedAt));
    };

    try {
      const kind = source.inFeatured ? "inFeatured" : "inSearch";
      const body = await requestQueue.addRequest(kind, downloadBody);
      if (body === null) return;
      const fetchedAt = Date.now();
      await this.commitDeals(source.id, await parseDeals(body, source, fetchedAt), {
        lastStatus: "ok",
        lastErrorReason: null,
        lastFetchedAt: fetchedAt,
        lastAttemptedAt: fetchedAt,
        lastDurationMs: durationMs,
      });
    } catch (error) {
      await this.recordFailure(source.id, getErrorReason(error), durationMs);
    }
  }

  async evictDeals(): Promise<void> {
    const { database, deals } = this.context;
    const evictedIds = await database.runTask((connection) =>
      evictOldestDeals(connection, this.getProtectedDealIds()),
    );
    deals.applyChanges([], evictedIds);
  }

  private getProtectedDealIds(): string[] {
    const { selection, deals } = this.context;
    return [selection.dealIds, ...deals.heldDealIdsByList.values()].flat();
  }

  private async commitDeals(
    sourceId: string,
    parsedDeals: Deal[],
    status: SourceFetchStatus,
  ): Promise<void> {
    const { database, deals, sources } = this.context;
    const changes = await database
      .runTransaction(
        async (connection) => {
          if (!sources.isInUse(sourceId)) return null;
          await updateSourceStatus(connection, [sourceId], status);
          return {
            writtenDeals: await upsertDeals(connection, parsedDeals),
            evictedIds: await evictOldestDeals(connection, this.getProtectedDealIds()),
          };
        },
        { isBackground: true },
      )
      .catch((cause: unknown) => {
        throw new FetchError("storage", `Commit failed: sourceId=${sourceId}`, { cause });
      });
    if (!changes) return;
    runInAction(() => {
      deals.applyChanges(changes.writtenDeals, changes.evictedIds);
      sources.applyChanges(sourceId, status);
    });
  }

  private async recordFailure(
    sourceId: string,
    reason: FetchErrorReason,
    durationMs: number,
  ): Promise<void> {
    const { database, network, sources } = this.context;
    if (network.isOffline || !sources.isInUse(sourceId)) return;

    // A request that could not connect is not an attempt, so the next refresh repeats it.
    const attempt = { lastAttemptedAt: Date.now(), lastDurationMs: durationMs };
    const status: Partial<SourceFetchStatus> = {
      lastStatus: "error",
      lastErrorReason: reason,
      ...(reason === "network" ? {} : attempt),
    };
    // The error is displayed even when the database is what failed.
    await database
      .runTask((connection) => updateSourceStatus(connection, [sourceId], status))
      .catch(noop);
    sources.applyChanges(sourceId, status);
  }
}

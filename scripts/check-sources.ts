// Usage: npm run check:sources -- [--barcode <code>] [--sample-origin <origin>]
import { parseArgs } from "node:util";

import { httpFeedClient } from "@/api/feed-client";
import { createProductLookup } from "@/api/product-lookup";
import { PRODUCT_SEARCH_URL } from "@/data/marketplaces";
import { BUILT_IN_SOURCES } from "@/data/sources";
import { parseDeals } from "@/domain/deal/parse-deals";
import { getErrorReason } from "@/models/fetch-error";
import { RequestQueue } from "@/store/request-queue";

import { runCommand } from "./run-command";
import { createSampleSources } from "../dev/sample-feeds/sample-sources";

/** Any valid code exercises the request; pass one of a listed product to check coverage too. */
const DEFAULT_BARCODE = "0012345678905";

interface CheckResult {
  id: string;
  status: string;
  durationMs: number;
  count: number;
}

async function runCheck(id: string, fetchRecords: () => Promise<unknown[]>): Promise<CheckResult> {
  const startedAt = Date.now();
  const { status, count } = await fetchRecords().then(
    (records) => ({ status: "ok", count: records.length }),
    (error: unknown) => ({ status: getErrorReason(error), count: 0 }),
  );
  return { id, status, durationMs: Date.now() - startedAt, count };
}

runCommand(async () => {
  const { barcode, "sample-origin": sampleOrigin } = parseArgs({
    options: {
      barcode: { type: "string", default: DEFAULT_BARCODE },
      "sample-origin": { type: "string" },
    },
  }).values;
  const productLookup = createProductLookup(
    sampleOrigin ? `${sampleOrigin}/products?q={query}` : PRODUCT_SEARCH_URL,
  );
  const sources = sampleOrigin ? createSampleSources(sampleOrigin) : BUILT_IN_SOURCES;
  const queue = new RequestQueue();

  const results = await Promise.all(
    sources.map((source) =>
      queue.addRequest("inSearch", () =>
        runCheck(source.id, async () =>
          parseDeals(await httpFeedClient.fetchFeed(source), source, Date.now()),
        ),
      ),
    ),
  );

  results.push(
    await runCheck("lookup-by-text", () => productLookup.byText("keyboard")),
    await runCheck("lookup-by-code", () => productLookup.byCode(barcode)),
  );

  console.table(results);
  const failedIds = results.filter(({ status }) => status !== "ok").map(({ id }) => id);
  if (failedIds.length > 0) throw new Error(`Checks failed: ids=${failedIds.join()}`);
});

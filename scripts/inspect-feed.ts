// Usage: npm run -s inspect:feed -- <source-id>=<file> [<source-id>=<file> ...]
import { readFileSync } from "node:fs";

import { BUILT_IN_SOURCES } from "@/data/sources";
import { groupDuplicates } from "@/domain/deal/group-duplicates";
import { parseDeals } from "@/domain/deal/parse-deals";
import type { Deal } from "@/models/deal";

import { runCommand } from "./run-command";

async function readFeedArgument(argument: string, fetchedAt: number): Promise<Deal[]> {
  const [, sourceId, path] = /^([^=]+)=(.+)$/.exec(argument) ?? [];
  if (!path) throw new Error(`Expected <source-id>=<file>: argument=${argument}`);
  const source = BUILT_IN_SOURCES.find(({ id }) => id === sourceId);
  if (!source) throw new Error(`Unknown source: sourceId=${sourceId}`);

  return parseDeals(readFileSync(path, "utf8"), source, fetchedAt).catch((error: Error) => {
    throw new Error(`${path}: ${error.message}`, { cause: error });
  });
}

runCommand(async () => {
  const feedArguments = process.argv.slice(2);
  if (feedArguments.length === 0) throw new Error("Expected at least one <source-id>=<file>");

  const fetchedAt = Date.now();
  const feeds = await Promise.all(
    feedArguments.map((argument) => readFeedArgument(argument, fetchedAt)),
  );
  const deals = feeds.flat();
  const membersByDealId = groupDuplicates(deals);
  for (const deal of deals) {
    const record = {
      ...deal,
      publishedAt: new Date(deal.publishedAt).toISOString(),
      fetchedAt: new Date(deal.fetchedAt).toISOString(),
      groupId: membersByDealId.get(deal.id)?.[0]?.id,
    };
    console.log(JSON.stringify(record));
  }
});

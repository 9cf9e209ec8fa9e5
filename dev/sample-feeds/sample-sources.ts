import { BUILT_IN_SOURCES } from "@/data/sources";
import type { SourceDefinition } from "@/models/source";

/** Returns the catalogue with its URLs pointing at the sample server at `origin`. */
export function createSampleSources(origin: string): SourceDefinition[] {
  return BUILT_IN_SOURCES.map((source) => ({
    ...source,
    feedUrl: `${origin}/feeds/${source.id}`,
    searchUrl: source.searchUrl && `${origin}/feeds/${source.id}?q={query}`,
  }));
}

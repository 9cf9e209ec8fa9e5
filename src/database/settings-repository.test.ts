import { NO_FILTERS } from "@/domain/deal/filter-deals";

import { readSettings } from "./settings-repository";

const DEFAULTS = {
  theme: "dark",
  wifiOnlyPrefetch: false,
  lastSearchQuery: null,
  filters: NO_FILTERS,
};

function readStoredSettings(getItem: () => Promise<string | null>) {
  return readSettings({ getItem, setItem: jest.fn() }, "dark");
}

it.each([null, "{not json", "null", '"text"'])(
  "returns the defaults for the stored value %j",
  async (json) => {
    expect(await readStoredSettings(async () => json)).toEqual(DEFAULTS);
  },
);

it("returns the defaults when storage rejects", async () => {
  expect(await readStoredSettings(() => Promise.reject(new Error("I/O error")))).toEqual(DEFAULTS);
});

it("keeps the valid fields beside invalid ones", async () => {
  const stored = {
    theme: "neon",
    wifiOnlyPrefetch: true,
    filters: { region: 7, mutedPhrases: ["tv"] },
  };
  expect(await readStoredSettings(async () => JSON.stringify(stored))).toEqual({
    ...DEFAULTS,
    wifiOnlyPrefetch: true,
    filters: { ...NO_FILTERS, mutedPhrases: ["tv"] },
  });
});

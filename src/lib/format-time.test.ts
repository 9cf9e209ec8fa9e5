import { DAY_MS, HOUR_MS, MINUTE_MS } from "@test/builders";

import { formatClockTime, formatCompactAge } from "./format-time";

const NOW = new Date(2027, 0, 9, 12).getTime();

it.each([
  [-MINUTE_MS, "now"],
  [59 * MINUTE_MS, "59m"],
  [HOUR_MS, "1h"],
  [3 * DAY_MS, "3d"],
])("formats an age of %i ms as %s", (ageMs, expectedText) => {
  expect(formatCompactAge(NOW - ageMs, NOW)).toBe(expectedText);
});

it.each([
  [9, /^8:12\sAM$/],
  [8, /^Jan 8, 8:12\sAM$/],
])("formats 8:12 on January %i as %s", (day, expectedPattern) => {
  const timestamp = new Date(2027, 0, day, 8, 12).getTime();
  expect(formatClockTime(timestamp, NOW, { languageTag: "en-US", regionCode: "US" })).toMatch(
    expectedPattern,
  );
});

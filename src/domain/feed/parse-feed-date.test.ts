import { parseFeedDate } from "./parse-feed-date";

it.each([
  ["Fri, 08 Jan 2027 09:00:00 -0500", "2027-01-08T14:00:00Z"],
  ["Fri, 08 Jan 27 09:00:00 -0500", "2027-01-08T14:00:00Z"],
  ["05 Nov 2026 10:27 +0000", "2026-11-05T10:27:00Z"],
  ["Mon, 26 Mar 2018 20:19:21GMT", "2018-03-26T20:19:21Z"],
  ["Wed, 9 September 2026 07:05:00 PDT", "2026-09-09T14:05:00Z"],
  ["8 Jan 2027 12:30 AM EST", "2027-01-08T05:30:00Z"],
  ["8 Jan 2027 1:30 pm NST", "2027-01-08T17:00:00Z"],
  ["2027-01-08T09:00:00.250+05:30", "2027-01-08T03:30:00Z"],
  ["2027-01-08 09:00:00", "2027-01-08T09:00:00Z"],
  ["2027-01-08", "2027-01-08T00:00:00Z"],
])("parses %j as %s", (text, expectedInstant) => {
  expect(parseFeedDate(text)).toBe(Date.parse(expectedInstant));
});

it.each(["", "yesterday", "31 Feb 2027 09:00", "08 Foo 2027", "2027-13-01"])(
  "returns null for %j",
  (text) => {
    expect(parseFeedDate(text)).toBeNull();
  },
);

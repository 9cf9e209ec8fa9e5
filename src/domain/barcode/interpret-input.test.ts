import { interpretScannedCode, interpretTypedText } from "./interpret-input";

it("reads the 12-digit and 13-digit forms as one product", () => {
  expect(interpretScannedCode({ type: "upc-a", value: "012345678905" }).query?.text).toBe(
    "0012345678905",
  );
  expect(interpretScannedCode({ type: "ean-13", value: "0012345678905" }).query?.text).toBe(
    "0012345678905",
  );
});

it.each([
  ["04963406", "049000006346"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["01234565", "012345000065"],
])("expands the UPC-E %s to %s", (value, expectedUpcA) => {
  expect(interpretScannedCode({ type: "upc-e", value }).query?.text).toBe(`0${expectedUpcA}`);
});

it.each([
  ["ean-13", "5901234123458"],
  ["upc-a", "036602301468"],
  ["upc-e", "04963407"],
  ["ean-13", "59012341234X7"],
] as const)("rejects the %s code %s", (type, value) => {
  expect(interpretScannedCode({ type, value })).toEqual({ kind: "invalidCode" });
});

it.each([
  ["HTTPS://SHOP.EXAMPLE/A", { kind: "link", url: "https://SHOP.EXAMPLE/A" }],
  ["javascript:alert(1)", { kind: "text", text: "javascript:alert(1)" }],
  ["WIFI:S:shop;;", { kind: "text", text: "WIFI:S:shop;;" }],
])("interprets the QR code %s", (value, expectedInput) => {
  expect(interpretScannedCode({ type: "qr", value })).toEqual(expectedInput);
});

it("also looks up the GTIN of a GS1 Digital Link", () => {
  const input = interpretScannedCode({
    type: "qr",
    value: "https://id.example/01/00012345678905/10/A",
  });
  expect(input).toMatchObject({ kind: "link", query: { text: "0012345678905", isCode: true } });
});

it.each([
  ["0 12345 67890 5", { text: "0012345678905", isCode: true }],
  ["04963406", { text: "0049000006346", isCode: true }],
  ["96385074", { text: "0000096385074", isCode: true }],
  ["75407", { text: "75407", isCode: false }],
  ["  steel   kettle ", { text: "steel kettle", isCode: false }],
])("interprets the typed text %j", (text, expectedQuery) => {
  expect(interpretTypedText(text).query).toEqual(expectedQuery);
});

import { test } from "../app-driver";

test("scan results", async ({ app }) => {
  await app.openPath("/scan");
  await app.captureState("scan-viewfinder", "Barcodes");
  for (const [sample, name, text] of [
    ["Barcode", "scan-results", "Example Kettle"],
    ["Misread", "scan-invalid-code", "Search by name"],
    ["QR link", "scan-qr-link", "Open"],
    ["QR text", "scan-qr-text", "QR code text"],
  ]) {
    await app.tapButton(`Scan sample: ${sample}`);
    await app.captureState(name, text);
  }
  await app.goOffline();
  await app.tapTab("Featured");
  await app.getText(/^Offline – /).waitFor();
  await app.tapTab("Scan");
  await app.tapButton("Scan sample: Barcode");
  await app.captureState("scan-offline", "You’re offline");
});

test("scan lookups", async ({ app }) => {
  for (const [scenario, name, text] of [
    ["stalled", "scan-looking-up", "Looking up 0012345678905"],
    ["empty", "scan-no-match", "No product found"],
    ["failing", "scan-error", "Try again"],
  ]) {
    await app.openPath(`/scan?lookup=${scenario}`);
    await app.tapButton("Scan sample: Barcode");
    await app.captureState(name, text);
  }
});

test("scan without a camera", async ({ app, page }) => {
  await app.openPath("/scan?camera=stalled");
  await app.captureState("scan-asking-permission", "Allow camera access");
  await app.openPath("/scan?camera=failing");
  await app.captureState("scan-no-camera", "No camera available");
  await app.openPath("/scan?camera=denied");
  await app.getField("Type a product name or code").fill("kettle");
  await page.keyboard.press("Enter");
  await app.captureState("scan-denied", "Example Kettle");
});

test("nearby", async ({ app }) => {
  await app.openPath("/nearby?query=Best%20Buy");
  await app.captureState("nearby-results", "Closest stores on our list");
  await app.tapButton("Marker 3");
  await app.captureState("nearby-store-selected");
  await app.getField("Store name").fill("REI");
  await app.captureState("nearby-no-store", "No stores on our list");
  await app.getField("Store name").fill("Amazon");
  await app.captureState("nearby-online-only", "Amazon is online only");
});

test("nearby without a position", async ({ app }) => {
  for (const [scenario, name, text] of [
    ["stalled", "nearby-locating", "Finding your location"],
    ["failing", "nearby-location-unavailable", "Try again"],
    ["denied", "nearby-denied", "Open settings"],
  ]) {
    await app.openPath(`/nearby?query=Costco&location=${scenario}`);
    await app.captureState(name, text);
  }
  await app.getField("City or postcode").fill("Portland");
  await app.captureState("nearby-several-cities", "Which one?");
  await app.getField("City or postcode").fill("Atlantis Deep");
  await app.captureState("nearby-unknown-city", /^Couldn’t find/);
});

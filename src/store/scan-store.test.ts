import { createTestStores } from "@test/store-harness";

async function createScanStore() {
  const { scan, network, dependencies } = await createTestStores();
  return { scan, network, byCode: jest.spyOn(dependencies.productLookup, "byCode") };
}

it("looks up the 12-digit and 13-digit forms of a code once", async () => {
  const { scan, byCode } = await createScanStore();
  await scan.submitCode({ type: "upc-a", value: "012345678905" });
  await scan.submitCode({ type: "ean-13", value: "0012345678905" });
  expect(byCode).toHaveBeenCalledTimes(1);
});

it("looks a code up again after its lookup failed", async () => {
  const { scan, byCode } = await createScanStore();
  byCode.mockRejectedValueOnce(new Error("Test failure"));
  await scan.submitCode({ type: "upc-a", value: "012345678905" });
  await scan.submitCode({ type: "upc-a", value: "012345678905" });
  expect(scan.outcome.status).toBe("finished");
});

it("does not look up an invalid code", async () => {
  const { scan, byCode } = await createScanStore();
  await scan.submitText("036602301468");
  expect(byCode).not.toHaveBeenCalled();
});

it("reports offline without a request", async () => {
  const { scan, network, byCode } = await createScanStore();
  network.setConnectionType("offline");
  await scan.submitText("012345678905");
  expect(scan.outcome).toEqual({ status: "offline" });
  expect(byCode).not.toHaveBeenCalled();
});

it("discards a late answer to an earlier input", async () => {
  const { scan, byCode } = await createScanStore();
  let resolveLateLookup;
  byCode.mockReturnValue(new Promise((resolve) => (resolveLateLookup = resolve)));
  const lateLookup = scan.submitText("012345678905");
  await scan.submitText("kettle");
  resolveLateLookup([]);
  await lateLookup;
  expect(scan.outcome).toMatchObject({ products: [{ title: "Steel Kettle" }] });
});

import { Uniwind } from "uniwind";

import {
  advanceTime,
  createTestDependencies,
  getRowTitles,
  pressButton,
  pressTab,
  renderApp,
  renderWithDeals,
} from "@test/render-app";

it("applies the stored theme before any screen renders", async () => {
  const dependencies = createTestDependencies();
  await dependencies.settingsStorage.setItem("settings", '{"theme":"forest"}');
  const themesAtRender: string[] = [];
  dependencies.scanner.hasPermission.mockImplementation(() =>
    themesAtRender.push(Uniwind.currentTheme),
  );
  await renderApp(dependencies, "/scan");
  expect(themesAtRender).toEqual(["forest"]);
});

it("recovers with Try again after the database failed to open", async () => {
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();
  const dependencies = createTestDependencies({ alpha: ["Kettle"] });
  jest.spyOn(dependencies, "openConnection").mockRejectedValueOnce(new Error("disk I/O error"));
  await renderApp(dependencies);
  warnSpy.mockRestore();

  await pressButton("Try again");
  await advanceTime();
  await advanceTime();
  expect(getRowTitles()).toEqual(["Kettle"]);
});

it("reloads to Featured after a screen throws", async () => {
  const { scanner } = await renderWithDeals({ alpha: ["Kettle"] });
  const errorSpy = jest.spyOn(console, "error").mockImplementation();
  scanner.Viewfinder.mockImplementation(() => {
    throw new Error("Test render failure");
  });
  await pressTab("Scan");
  errorSpy.mockRestore();
  await pressButton("Reload Salewire");
  await advanceTime();
  expect(getRowTitles()).toEqual(["Kettle"]);
});

it("leads from an unknown route to Featured", async () => {
  await renderWithDeals({ alpha: ["Kettle"] }, "/no/such/page");
  await pressButton("Browse deals");
  expect(getRowTitles()).toEqual(["Kettle"]);
});

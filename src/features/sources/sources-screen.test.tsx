import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, createTestDependencies, renderApp, renderWithDeals } from "@test/render-app";

it("shows the reason and time of a failure", async () => {
  const dependencies = createTestDependencies();
  dependencies.feedClient.setFailure("beta", "tooLarge");
  await renderApp(dependencies, "/sources");
  expect(screen.getByText("Too large · just now")).toBeOnTheScreen();
});

it("reorders a source with a screen-reader action", async () => {
  const { connection } = await renderWithDeals({}, "/sources");
  fireEvent(screen.getByLabelText("Reorder Beta"), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });
  await advanceTime();
  const rows = await connection.getAllAsync("SELECT id FROM sources ORDER BY sortOrder", []);
  expect(rows).toEqual([{ id: "beta" }, { id: "alpha" }]);
});

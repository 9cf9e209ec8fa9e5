import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, renderWithDeals } from "@test/render-app";

it.each([
  ["Cancel", "1 deal with previews and pictures"],
  ["Clear", "No cached deals"],
])("after %s in the Clear cache dialog shows %j", async (buttonLabel, expectedText) => {
  await renderWithDeals({ alpha: ["Kettle"] }, "/settings");
  await pressButton(/Clear cache/);
  await pressButton(buttonLabel);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Ocean", "dark"],
  ["Forest", "light"],
])("sets the system colour scheme for %s to %s", async (theme, expectedScheme) => {
  const { systemActions } = await renderWithDeals({}, "/settings");
  systemActions.setColorScheme.mockClear();
  await pressControl("radio", theme);
  expect(systemActions.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

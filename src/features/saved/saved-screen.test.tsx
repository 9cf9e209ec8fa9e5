import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { failWrites } from "@test/node-connection";
import {
  advanceTime,
  getDealRow,
  getRowTitles,
  pressButton,
  pressTab,
  renderWithDeals,
  selectDeals,
  swipeDealAway,
} from "@test/render-app";

async function renderSavedDeals() {
  await renderWithDeals({ alpha: ["Kettle", "Lamp", "Rug"] });
  await selectDeals("Kettle");
  await pressButton("Select all");
  await pressButton("Save selected");
  await pressTab("Saved");
}

it("deletes several selected deals", async () => {
  await renderSavedDeals();
  await selectDeals("Kettle", "Rug");
  await pressButton("Delete selected");
  expect(getRowTitles()).toEqual(["Lamp"]);
});

it("restores a deleted deal with Undo", async () => {
  await renderSavedDeals();
  await swipeDealAway("Lamp");
  await pressButton("Undo");
  expect(getRowTitles()).toEqual(["Kettle", "Lamp", "Rug"]);
});

it("offers the swipe as a screen-reader action", async () => {
  await renderSavedDeals();
  fireEvent(getDealRow("Lamp"), "accessibilityAction", {
    nativeEvent: { actionName: "toggleSaved" },
  });
  await advanceTime();
  expect(getRowTitles()).toEqual(["Kettle", "Rug"]);
});

it("says how many selected deals were already saved", async () => {
  await renderWithDeals({ alpha: ["Kettle", "Lamp"] });
  await selectDeals("Kettle");
  await pressButton("Save selected");
  await selectDeals("Kettle", "Lamp");
  await pressButton("Save selected");
  expect(screen.getByText("Saved 1 deal (1 already saved)")).toBeOnTheScreen();
});

it("marks selected deals read", async () => {
  await renderWithDeals({ alpha: ["Kettle", "Lamp"] });
  await selectDeals("Kettle", "Lamp");
  await pressButton("Mark read");
  expect(screen.getAllByTestId("strip-read")).toHaveLength(2);
});

it("reports a failed save and leaves the row unsaved", async () => {
  const { connection } = await renderWithDeals({ alpha: ["Kettle"] });
  await failWrites(connection, "INSERT", "dealStates");
  await pressButton("Save");
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByTestId("strip-unread")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  it("leaves multi-select with the back button", async () => {
    await renderWithDeals({ alpha: ["Kettle"] });
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await selectDeals("Kettle");
    act(() => void addListener.mock.lastCall?.[1]());
    expect(screen.queryByText("1 selected")).not.toBeOnTheScreen();
  });
}

import "react-native-gesture-handler/jestSetup";

import { AppState } from "react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";
import { Uniwind } from "uniwind";

import { THEME_NAMES } from "@/models/settings";

// expo-router's test library installs this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

AppState.currentState = "active";

// Animated refs have no native views here, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Jest does not compile CSS, so every colour is grey here. The browser tests assert real colours.
const vars = new Proxy({}, { get: () => () => "#808080" });
Uniwind.__reinit(() => ({ vars, scopedVars: {}, stylesheet: {} }), [...THEME_NAMES]);

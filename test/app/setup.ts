import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Queries wait for requests to a real server.
configure({ asyncUtilTimeout: 15_000 });

// Imports are lazy, and this module must register its afterEach hook before a test starts.
jest.requireActual("./render-app");

// The app syncs on real timers, so state also changes between the steps of a test, outside `act`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React captures a stack for every element, which is slow at Jest's default of 100 frames.
Error.stackTraceLimit = 10;

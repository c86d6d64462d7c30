import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ToastContext, type Toast } from "@/hooks/use-toast";
import { NativeDateTimePicker } from "@/platform/date-time-picker";

import { Columns } from "./columns";
import { ErrorText } from "./error-text";
import { Input } from "./input";
import { Notice } from "./notice";
import { Sheet } from "./sheet";
import { TextColumn } from "./text-column";
import { ToastOutlet } from "./toast";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderWithToast(element: ReactElement, toast: Toast | null) {
  render(<ToastContext value={{ toast, showToast: jest.fn() }}>{element}</ToastContext>);
}

function renderSheet({ isScreenFocused = true } = {}) {
  jest.mocked(useIsFocused).mockReturnValue(isScreenFocused);
  renderWithToast(
    <Sheet title="About you" onClose={jest.fn()}>
      <Input aria-label="Weight" />
    </Sheet>,
    null,
  );
}

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
}

beforeEach(() => jest.clearAllMocks());

describe("Sheet", () => {
  it("is hidden while another screen is focused", () => {
    renderSheet({ isScreenFocused: false });

    expect(screen.queryByText("About you")).not.toBeOnTheScreen();
  });

  it("dismisses the keyboard when it opens", () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    renderSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("scrolls to the focused input's label when the keyboard appears", () => {
    renderSheet();
    const input = screen.UNSAFE_getByType(TextInput).instance as TextInput;
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(input);
    jest
      .spyOn(input, "measureLayout")
      .mockImplementation((_, onSuccess) => onSuccess(0, 400, 0, 0));
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");

    act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));

    expect(scrollTo).toHaveBeenCalledWith({ y: 352 });
  });
});

describe("large text", () => {
  it.each([
    { width: 320, fontScale: 1, className: "flex-row gap-3" },
    { width: 390, fontScale: 2, className: "gap-3" },
  ])(
    "lays out Columns as $className at $width pt and fontScale $fontScale",
    ({ width, fontScale, className }) => {
      setWindow(width, fontScale);

      render(<Columns />);

      expect(screen.root).toHaveProp("className", className);
    },
  );

  it.each([
    { fontScale: 0.8, flexBasis: 100 },
    { fontScale: 3.5, flexBasis: 200 },
  ])(
    "clamps TextColumn to flexBasis $flexBasis at fontScale $fontScale",
    ({ fontScale, flexBasis }) => {
      setWindow(320, fontScale);

      render(<TextColumn minWidth={100}>{null}</TextColumn>);

      expect(screen.root).toHaveStyle({ flexBasis });
    },
  );
});

it.each([
  ["ErrorText", () => <ErrorText text="Enter a number" />],
  ["a danger Notice", () => <Notice tone="danger" text="Enter a number" />],
])("announces %s to the screen reader", (_, Message) => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

  render(<Message />);

  expect(announce.mock.calls).toEqual([["Enter a number"]]);
});

it("turns selectTextOnFocus off while an Input is focused", () => {
  render(<Input aria-label="Weight" selectTextOnFocus />);

  fireEvent(screen.getByLabelText("Weight"), "focus");

  expect(screen.getByLabelText("Weight")).toHaveProp("selectTextOnFocus", false);
});

it("raises a toast by the keyboard's height", () => {
  jest.mocked(useKeyboardState).mockReturnValueOnce(300);

  renderWithToast(<ToastOutlet edge="bottom" />, { text: "New code sent", tone: "success" });

  expect(screen.root).toHaveStyle({ bottom: 384 });
});

it("does not reopen Android's date dialog when its parent renders", () => {
  const props = { mode: "date", value: new Date(2026, 5, 1), onDismiss: jest.fn() } as const;
  render(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

  screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { latestMailEndpoint } from "@/dev/endpoints";

import { DATE_TIME_PICKER_LABEL } from "../fakes/date-time-picker";
import { testApi } from "./test-device";

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Selects a chip or a segment. */
export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

export async function toggleCheckbox(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole("checkbox", { name }));
}

export async function openTab(title: string): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(new RegExp(`^${title} tab`)));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pickValue(label: string, value: string): Promise<void> {
  if (Platform.OS === "ios") await pressButton(new RegExp(`^${label}, `));
  await fireEventAsync(await screen.findByLabelText(label), "valueChange", value);
  if (Platform.OS === "ios") await pressButton("Done");
}

export async function pickDateTime(label: string, value: Date): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await fillField(DATE_TIME_PICKER_LABEL, value.toISOString());
  if (Platform.OS === "ios") await pressButton("Done");
}

/** Signs in from the Welcome screen with the code that the server mailed. */
export async function signInWithEmail(email: string): Promise<void> {
  await pressButton("Continue with email");
  await fillField("Email", email);
  await pressButton("Send code");
  await screen.findByLabelText("Code");
  const { subject } = await testApi.callEndpoint(latestMailEndpoint, { email });
  await fillField("Code", subject.replace(/\D/g, ""));
  await pressButton("Sign in");
}

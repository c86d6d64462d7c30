import type * as NodeCrypto from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice, createTestDevice } from "@/test/app/test-device";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { submitConsentForm, type ConsentForm } from "@/test/fakes/oauth-consent";

// AuthRequest derives its PKCE challenge with expo-crypto, whose native module is a stub in Jest.
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync } = jest.requireActual<typeof NodeCrypto>("node:crypto");
  return {
    ...jest.requireActual<object>("expo-crypto"),
    getRandomValues: randomFillSync,
    digestStringAsync: (_algorithm: string, text: string) =>
      Promise.resolve(createHash("sha256").update(text).digest("base64")),
  };
});

function createOAuthDevice(form: ConsentForm) {
  const device = createTestDevice();
  device.authBrowser.openUrl = (url) => submitConsentForm(nodeFetch, url, form);
  return device;
}

it.each(["Apple", "Google"])(
  "opens the Garage of an existing account through %s",
  async (label) => {
    const { email } = await createSignedInDevice({ bikes: [buildBikeWithBaseline()] });
    await renderApp(createOAuthDevice({ email, decision: "approve" }));

    await pressButton(`Continue with ${label}`);

    expect(await screen.findByText("Trail bike")).toBeOnTheScreen();
  },
);

it("shows no error after the user cancels on the provider's page", async () => {
  const device = createOAuthDevice({ email: "", decision: "cancel" });
  const openUrl = jest.spyOn(device.authBrowser, "openUrl");
  await renderApp(device);

  await pressButton("Continue with Apple");
  await waitFor(() => expect(openUrl.mock.results[0]?.value).resolves.toContain("access_denied"));
  await screen.findByRole("button", { name: "Continue with Apple", busy: false });

  expect(screen.queryByText(/try again/i)).not.toBeOnTheScreen();
});

it("continues with an email code when Google does not prove the address", async () => {
  await renderApp(createOAuthDevice({ email: "rider@example.org", decision: "approve" }));

  await pressButton("Continue with Google");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("rider@example.org");
  expect(screen.getByText(/check it with a code/)).toBeOnTheScreen();
});

it("rejects a redirect whose state differs from the request's", async () => {
  const device = createOAuthDevice({ email: "rider@example.com", decision: "approve" });
  const { openUrl } = device.authBrowser;
  device.authBrowser.openUrl = (url) => openUrl(url.replace("state=", "state=other"));
  const sessionManager = await renderApp(device);

  await pressButton("Continue with Google");

  expect(await screen.findByText(/sign-in didn’t go through/)).toBeOnTheScreen();
  expect(sessionManager.session).toBeNull();
});

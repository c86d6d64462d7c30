import { execFileSync } from "node:child_process";

import { chromium, type Locator, type Page } from "playwright-core";
import { onTestFinished } from "vitest";

import type { ThemeName } from "@/constants/tokens";

import type { TestUserOptions } from "../server/test-users";
import { seedPreviewUser } from "./seed-user";

const SCREENSHOT_DIRECTORY = "test-results/screenshots";
/** The first page load waits for Metro to build the bundle. */
const PAGE_LOAD_TIMEOUT_MS = 240_000;
/** Longer than the dial's delay and spring together. */
const ANIMATION_DURATION_MS = 1000;

export interface PhoneProfile {
  theme: ThemeName;
  width: number;
  height: number;
}

/** Each walk runs once for each profile, which covers both themes and the smallest screen. */
export const PHONE_PROFILES: PhoneProfile[] = [
  { theme: "dark", width: 390, height: 844 },
  { theme: "light", width: 320, height: 640 },
];

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

/** The browser preview at a phone's size. Screens beneath the top one stay in the DOM, so queries keep to what is visible. */
export class Phone {
  /** Uncaught exceptions of the page. */
  readonly pageErrors: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly profile: PhoneProfile,
  ) {
    page.on("pageerror", (error) => this.pageErrors.push(error.message));
  }

  /** Call inside a test. The browser closes when the test ends. */
  static async open(profile: PhoneProfile): Promise<Phone> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    onTestFinished(() => browser.close());
    const context = await browser.newContext({
      baseURL: process.env.E2E_APP_URL,
      viewport: { width: profile.width, height: profile.height },
      deviceScaleFactor: 2,
      colorScheme: profile.theme,
      locale: "en-IE",
    });
    context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
    // Without Metro's sockets, saving a file cannot reload the page during a walk.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    const phone = new Phone(await context.newPage(), profile);
    await phone.page.goto("/");
    return phone;
  }

  locateText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole("button", { name, exact: true }).last().click();
  }

  async pressButtons(names: readonly (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.pressButton(name);
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).last().click();
  }

  async openTab(title: string): Promise<void> {
    await this.page.getByLabel(`${title} tab`).filter({ visible: true }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole("textbox", { name: label, exact: true }).last().fill(text);
  }

  /** Signs in from the Welcome screen with the code in the development mailbox's banner. */
  async signIn(email: string): Promise<void> {
    await this.pressButton("Continue with email");
    await this.fillField("Email", email);
    await this.pressButton("Send code");
    const banner = this.locateText("Development mailbox");
    await this.fillField("Code", (await banner.innerText()).replace(/\D/g, ""));
    await banner.click();
    await this.pressButton("Sign in");
    await this.page.getByLabel("Garage tab").waitFor({ state: "attached" });
  }

  /** Signs in to a new account that already has the given fields and bikes. */
  async signInWithRecords(options: TestUserOptions): Promise<void> {
    await this.signIn(await seedPreviewUser(options));
  }

  async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    const { theme, width } = this.profile;
    await this.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${theme}-${width}/${name}.png` });
  }
}

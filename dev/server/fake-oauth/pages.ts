import { html } from "hono/html";

import { DEMO_EMAIL } from "../../endpoints";

/** The form posts to the page's own URL, so the authorization request's query is kept. */
export function renderConsentPage(providerLabel: string) {
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width" />
    <title>Sign in with ${providerLabel}</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 17px system-ui;
      }
      form {
        display: grid;
        gap: 12px;
        max-width: 360px;
        margin: auto;
        padding: 12px;
      }
      input,
      button {
        font: inherit;
        padding: 12px;
      }
    </style>
    <form method="post">
      <h1>Sign in with ${providerLabel}</h1>
      <p>This development page stands in for ${providerLabel} and accepts any address.</p>
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="${DEMO_EMAIL}" required />
      <button name="decision" value="approve">Continue</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </form>`;
}

/** The response of `response_mode=form_post`: a form that submits itself to `callbackUrl`. */
export function renderFormPostPage(callbackUrl: string, fields: Record<string, string>) {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<!doctype html>
    <body onload="document.forms[0].submit()">
      <form method="post" action="${callbackUrl}">${inputs}</form>
    </body>`;
}

import { html } from "hono/html";

const DEFAULT_ATHLETE_ID = 1001;

/** The form posts to the page's own URL, so the request's query is kept. */
function renderFormPage(title: string, controls: ReturnType<typeof html>) {
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width" />
    <title>${title}</title>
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
      <h1>${title}</h1>
      <p>This development page stands in for Strava. Every athlete has sample activities.</p>
      <label for="athleteId">Athlete number</label>
      <input
        id="athleteId"
        name="athleteId"
        type="number"
        min="1"
        value="${DEFAULT_ATHLETE_ID}"
        required
      />
      ${controls}
    </form>`;
}

export function renderAuthorizationPage() {
  return renderFormPage(
    "Authorize Detent",
    html`<label
        ><input type="checkbox" name="activityScope" value="activity:read_all" checked /> View data
        about your activities</label
      >
      <button name="decision" value="approve">Authorize</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>`,
  );
}

export function renderUploadPage() {
  return renderFormPage("Upload a ride", html`<button>Upload a one-hour ride</button>`);
}

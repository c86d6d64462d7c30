import { startScript, type RunningScript } from "./child-process";

/** Valid settings. Nothing that uses them sends mail or asks the language model. */
const ENVIRONMENT = {
  SERVER_SECRET: "a-secret-of-at-least-32-characters",
  PUBLIC_URL: "https://api.invalid",
  SMTP_URL: "smtp://smtp.invalid",
  MAIL_FROM: "Detent <codes@example.com>",
  TERMS_URL: "https://example.com/terms",
  PRIVACY_URL: "https://example.com/privacy",
  LLM_BASE_URL: "https://llm.invalid/v1",
  LLM_API_KEY: "unused",
  LLM_MODEL: "unused",
  TRUSTED_PROXY_COUNT: "0",
};

export const PRODUCTION_ENTRY_PATH = "server/src/main.ts";

export interface ProductionServer extends RunningScript {
  port: number;
  url: string;
}

/** Runs the production entry in its own process. Port 0 selects a free port. */
export async function startProductionServer(
  databaseUrl: string,
  requestedPort = 0,
): Promise<ProductionServer> {
  const script = await startScript(PRODUCTION_ENTRY_PATH, [/server listening/], {
    ...ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: String(requestedPort),
  });
  const { port } = JSON.parse(script.readyLine) as { port: number };
  return { ...script, port, url: `http://127.0.0.1:${port}` };
}

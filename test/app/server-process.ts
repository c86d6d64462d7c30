import { once } from "node:events";

import { mixed } from "yup";

import { startWorker } from "@/server/src/worker";

import { seedTestUser, startTestServer } from "../server/test-server";
import { createTestUserEndpoint, type TestUserOptions } from "../server/test-users";

/** Jest's React Native environment cannot load the server, so the screen tests share this process. */
async function runServerProcess(): Promise<void> {
  const server = await startTestServer();
  server.router.addPublicEndpoint(
    createTestUserEndpoint,
    mixed<TestUserOptions>().defined(),
    ({ body }) => seedTestUser(server.dependencies, body),
  );
  const worker = await startWorker(server.dependencies);
  console.log(server.url);

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await worker.stop();
  await server.close();
}

void runServerProcess();

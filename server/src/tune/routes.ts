import { countQuestions, MAX_QUESTION_COUNT } from "@detent/domain/advice";
import { answerTuneEndpoint, ApiError, startTuneEndpoint, validateInput } from "@detent/domain/api";
import {
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  TEXT_LIMITS,
  TUNE_ENDS,
} from "@detent/domain/records";
import { acceptsUserMessage, appendUserMessage } from "@detent/domain/tune";
import { object } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import type { Router } from "../http/router.ts";
import { getRecord } from "../records/read-records.ts";
import { advanceSession } from "./advance-session.ts";
import { createTuneRecordsReader } from "./tune-records.ts";

const userTextSchema = createTextSchema(TEXT_LIMITS.message).matches(
  /\S/,
  "${path} must not be blank",
);

const startRequestSchema = object({
  id: idSchema,
  bikeId: idSchema,
  symptom: userTextSchema,
  end: createEnumSchema(TUNE_ENDS),
});

const answerSchema = object({
  questionNumber: createNumberSchema({ min: 1, max: MAX_QUESTION_COUNT }).integer(),
  text: userTextSchema,
});

const pathParametersSchema = object({ id: idSchema });

export function addTuneRoutes(router: Router, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  const readTuneRecords = createTuneRecordsReader(database);

  router.addUserEndpoint(startTuneEndpoint, startRequestSchema, async ({ userId, body }) => {
    const [tuneRecords] = await Promise.all([
      readTuneRecords({ userId, bikeId: body.bikeId, sessionId: body.id }),
      consumeRateLimit(dependencies, "advicePerUser", userId),
    ]);
    const session = tuneRecords.records.tuneSessions.find(({ id }) => id === body.id);
    if (session && !acceptsUserMessage(session, 0)) return { session };

    const symptom = body.symptom.trim();
    const pendingSession = {
      ...body,
      symptom,
      messages: appendUserMessage([], symptom, getNow()),
      createdAt: session?.createdAt ?? getNow().toISOString(),
    };
    return { session: await advanceSession(dependencies, tuneRecords, pendingSession) };
  });

  router.addUserEndpoint(answerTuneEndpoint, answerSchema, async ({ userId, body, context }) => {
    const { id } = validateInput(pathParametersSchema, context.req.param());
    const [session] = await Promise.all([
      getRecord(database, userId, "tuneSession", id),
      consumeRateLimit(dependencies, "advicePerUser", userId),
    ]);
    if (body.questionNumber > countQuestions(session.messages)) {
      const message = `questionNumber ${body.questionNumber} has not been asked`;
      throw new ApiError("invalid_state", message, "questionNumber");
    }
    if (!acceptsUserMessage(session, body.questionNumber)) return { session };

    const tuneRecords = await readTuneRecords({ userId, bikeId: session.bikeId, sessionId: id });
    const messages = appendUserMessage(session.messages, body.text.trim(), getNow());
    return { session: await advanceSession(dependencies, tuneRecords, { ...session, messages }) };
  });
}

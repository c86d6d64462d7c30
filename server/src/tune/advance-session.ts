import { buildAdviceContext, countQuestions, requestAdvice } from "@detent/domain/advice";
import { ApiError, type StartTuneRequest } from "@detent/domain/api";
import type { BikeRecords, Setup, TuneEnd, TuneSession } from "@detent/domain/records";
import { findCurrentSetup } from "@detent/domain/setup";
import { buildConversation, hasCurrentSettings, listEndComponents } from "@detent/domain/tune";

import { callModelWithDeadline } from "../advice/call-model.ts";
import { selectAdviceModel } from "../advice/select-model.ts";
import type { AppDependencies } from "../dependencies.ts";
import { assertRemainingTunes, storeSession } from "./store-session.ts";
import type { TuneRecords } from "./tune-records.ts";

/** A session whose last message is the user's. */
type PendingSession = StartTuneRequest & Pick<TuneSession, "messages" | "createdAt">;

function getBaseSetup(records: BikeRecords, end: TuneEnd): Setup {
  if (listEndComponents(records.components, end).length === 0)
    throw new ApiError("invalid_request", `end ${end} matches no installed component`, "end");
  const setup = findCurrentSetup(records);
  if (!setup || !hasCurrentSettings(records, end))
    throw new ApiError("setup_required", `the bike has no current values for end ${end}`);
  return setup;
}

/** Asks the model and stores its reply or its failure. No connection is held while the model runs. */
export async function advanceSession(
  dependencies: AppDependencies,
  { user, records }: TuneRecords,
  { id, bikeId, symptom, end, messages, createdAt }: PendingSession,
): Promise<TuneSession> {
  const { languageModel, getNow } = dependencies;
  const baseSetup = getBaseSetup(records, end);
  assertRemainingTunes(user, getNow());
  const model = selectAdviceModel(languageModel, user);

  const context = buildAdviceContext({ user, records, end, messages, now: getNow() });
  const advice = await callModelWithDeadline(dependencies, (signal) =>
    requestAdvice(model, context, signal),
  );

  const session: TuneSession = {
    id,
    bikeId,
    symptom,
    end,
    createdAt,
    baseSetupId: baseSetup.id,
    adviceSource: model.source,
    ...buildConversation(messages, advice, getNow()),
  };
  return storeSession(dependencies, user.id, session, countQuestions(messages));
}

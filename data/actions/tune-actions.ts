import { answerTuneEndpoint, startTuneEndpoint, type TuneAnswer } from "@detent/domain/api";
import type { BikeRecords, TuneSession } from "@detent/domain/records";
import type { BlockedChange } from "@detent/domain/setup";
import { buildUpdatePatch } from "@detent/domain/sync";
import { buildApplyProposalPatches, buildUnblockPatches } from "@detent/domain/tune";

import type { ApiClient } from "../api-client";
import type { RecordStore } from "../record-store";

/** Sends or retries a message of the user. Question number 0 retries the symptom. */
export function sendTuneMessage(api: ApiClient, session: TuneSession, message: TuneAnswer) {
  const { id, bikeId, end } = session;
  if (message.questionNumber > 0) return api.callEndpoint(answerTuneEndpoint, message, id);
  return api.callEndpoint(startTuneEndpoint, { id, bikeId, end, symptom: message.text });
}

export async function applyProposal(
  store: RecordStore,
  records: BikeRecords,
  session: TuneSession,
): Promise<void> {
  await store.savePatches(buildApplyProposalPatches(records, session, store.createPatchContext()));
}

export function dismissTune(store: RecordStore, session: TuneSession): Promise<void> {
  return store.savePatches([buildUpdatePatch("tuneSession", session.id, { state: "dismissed" })]);
}

export function unblockChange(
  store: RecordStore,
  records: BikeRecords,
  blockedChange: BlockedChange,
): Promise<void> {
  return store.savePatches(buildUnblockPatches(records, [blockedChange]));
}

import type { TuneSession } from "../records/index.ts";
import type { Endpoint } from "./endpoint.ts";

/** The device creates `id`, so that a repeated request finds the session of the first. */
export type StartTuneRequest = Pick<TuneSession, "id" | "bikeId" | "symptom" | "end">;

export interface TuneAnswer {
  /** The question that `text` answers, counted from 1, so that a repeat cannot answer the next. */
  questionNumber: number;
  text: string;
}

/**
 * When the model fails, the session's state is "failed" and repeating the request retries it.
 * Repeating any other request changes nothing.
 */
interface TuneResponse {
  session: TuneSession;
}

export const startTuneEndpoint: Endpoint<StartTuneRequest, TuneResponse> = {
  method: "POST",
  path: "/tune/sessions",
};

export const answerTuneEndpoint: Endpoint<TuneAnswer, TuneResponse> = {
  method: "POST",
  path: "/tune/sessions/:id/messages",
};

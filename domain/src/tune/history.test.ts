import { expect, it } from "vitest";

import { addTrial, buildBikeWithBaseline } from "@/test/builders/suspension";
import { addProposal } from "@/test/builders/tune";

import { buildTuneHistory } from "./history.ts";

it.each(["asking", "failed", "proposed"] as const)(
  "offers the latest session for resuming in state %s",
  (state) => {
    const { records, session } = addProposal(buildBikeWithBaseline(), { state });

    expect(buildTuneHistory(records)).toMatchObject({ resumableSession: session, sessions: [] });
  },
);

it.each(["asking", "proposed"] as const)(
  "lists a session in state %s as past once the setup has changed",
  (state) => {
    const { records, session } = addProposal(buildBikeWithBaseline(), { state });

    const history = buildTuneHistory(addTrial(records, { values: [] }));

    expect(history).toMatchObject({ resumableSession: undefined, sessions: [{ session }] });
  },
);

it("lists an applied session only as its trial", () => {
  const { records, session } = addProposal(buildBikeWithBaseline(), { state: "applied" });

  const history = buildTuneHistory(addTrial(records, { tuneSessionId: session.id, values: [] }));

  expect(history).toMatchObject({
    trials: [{ setup: { tuneSessionId: session.id } }],
    sessions: [],
  });
});

it("sorts sessions newest first", () => {
  const older = addProposal(buildBikeWithBaseline());
  const createdAt = "2026-02-01T00:00:00.000Z";
  const newer = addProposal(older.records, { state: "dismissed", createdAt });

  const { sessions } = buildTuneHistory(newer.records);

  expect(sessions.map(({ key }) => key)).toEqual([newer.session.id, older.session.id]);
});

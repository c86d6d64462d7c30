import { expect, it } from "vitest";

import { addRevertedTrial, buildContext } from "@/test/builders/advice";
import { FORK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { buildChange } from "@/test/builders/tune";

import { validateProposal } from "./validate-proposal.ts";

it("takes from out of the current setup", () => {
  const { changes } = validateProposal(buildContext(), [buildChange({ from: 0, to: 6 })]);

  expect(changes).toMatchObject([{ adjuster: "HSC", from: 5, to: 6, isAtLimit: false }]);
});

it("sets isAtLimit for a value at the end of the range", () => {
  const proposedChange = buildChange({ adjuster: "Volume spacers", to: -2 });

  const { changes } = validateProposal(buildContext(), [proposedChange]);

  expect(changes).toMatchObject([{ from: 1, to: 0, isAtLimit: true }]);
});

it.each([
  ["an unknown adjuster", { adjuster: "HBO" }],
  ["an unknown component", { componentId: "dropper" }],
  ["the current value", { to: 5 }],
  ["a value that rounds to the current one", { to: 5.2 }],
  ["NaN", { to: NaN }],
])("drops a change with %s", (_description, fields) => {
  expect(validateProposal(buildContext(), [buildChange(fields)]).changes).toEqual([]);
});

it("keeps the first of two changes to one adjuster", () => {
  const proposedChanges = [buildChange({ to: 6 }), buildChange({ to: 4 })];

  expect(validateProposal(buildContext(), proposedChanges).changes).toMatchObject([{ to: 6 }]);
});

it("keeps at most two changes", () => {
  const proposedChanges = ["HSC", "HSR", "LSR"].map((adjuster) => buildChange({ adjuster, to: 4 }));

  const { changes } = validateProposal(buildContext(), proposedChanges);

  expect(changes.map(({ adjuster }) => adjuster)).toEqual(["HSC", "HSR"]);
});

it("drops and reports a change that repeats a blocked one", () => {
  const records = addRevertedTrial(buildBikeWithBaseline(), buildSetupValues(FORK_ID, { HSC: 7 }));

  const proposal = validateProposal(buildContext("Harsh", { records }), [buildChange({ to: 6 })]);

  expect(proposal).toMatchObject({ changes: [], blockingChanges: [{ from: 5, to: 7 }] });
});

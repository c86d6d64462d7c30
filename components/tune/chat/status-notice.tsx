import type { BikeRecords, Outcome, Setup, TuneSession } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { calculateTuneStatus, findAppliedSetup } from "@detent/domain/tune";
import { formatDate } from "@detent/domain/units";

import { Notice } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";

const OUTCOME_SENTENCES: Record<Outcome, string> = {
  better: "It rode better.",
  same: "It rode the same.",
  worse: "It rode worse.",
};

function AppliedNotice({ records, setup }: { records: BikeRecords; setup: Setup }) {
  const now = useNow();
  if (setup.outcome === null && findOpenTrial(records) === setup) {
    return (
      <Notice
        tone="success"
        title="Applied. Now ride it"
        text="Make the change on the bike and ride a section you know. Then log the ride as better, the same or worse. You can always go back."
      />
    );
  }
  return (
    <Notice
      title={`Applied on ${formatDate(setup.createdAt, now)}`}
      text={setup.outcome ? OUTCOME_SENTENCES[setup.outcome] : "You didn’t rate it."}
    />
  );
}

/** Says what became of a proposal. Renders nothing while it waits for the user's decision. */
export function StatusNotice({ records, session }: { records: BikeRecords; session: TuneSession }) {
  const appliedSetup = findAppliedSetup(records, session);
  if (appliedSetup) return <AppliedNotice records={records} setup={appliedSetup} />;

  const status = calculateTuneStatus(records, session);
  if (status === "dismissed")
    return <Notice title="Dismissed" text="This tune didn’t change your setup." />;
  if (status !== "outdated") return null;
  return (
    <Notice
      tone="warning"
      title="Your setup has changed"
      text="This advice was for your earlier settings, so it can’t be applied. Start a new tune if the problem is still there."
    />
  );
}

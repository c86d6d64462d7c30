import {
  formatSuspensionName,
  type BikeRecords,
  type Component,
  type TuneConclusion,
  type TuneSession,
} from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import {
  canApplyProposal,
  formatChangeDirection,
  listProposedAdjustments,
  resolveExcludedChanges,
} from "@detent/domain/tune";
import { formatDate } from "@detent/domain/units";
import Hand from "lucide-react-native/icons/hand";
import History from "lucide-react-native/icons/history";
import Scale from "lucide-react-native/icons/scale";
import { Fragment } from "react";

import { AdjustmentPanel } from "@/components/suspension/adjustment-panel";
import { AdviceSourceFootnote } from "@/components/suspension/advice-source-footnote";
import { Card, CardHeader } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";

const CONCLUSION_TITLES: Record<TuneConclusion["kind"], string> = {
  changes: "Try this",
  service: "See a mechanic",
  none: "No change to suggest",
};

interface ConclusionProps {
  records: BikeRecords;
  session: TuneSession;
  conclusion: TuneConclusion;
}

/** A proposal is worded as an instruction only while it can be applied or is on trial. */
function getConclusionTitle({ records, session, conclusion }: ConclusionProps): string {
  const isCurrent =
    conclusion.kind !== "changes" ||
    canApplyProposal(records, session) ||
    findOpenTrial(records)?.tuneSessionId === session.id;
  return isCurrent ? CONCLUSION_TITLES[conclusion.kind] : "Earlier advice";
}

/** Consecutive changes with the same reason show it once, below the last. */
function ProposedChanges({ records, session, conclusion }: ConclusionProps) {
  const adjustments = listProposedAdjustments(records, session);
  return (
    <>
      {adjustments.map((adjustment, index) => (
        <Fragment key={`${adjustment.component.id}/${adjustment.adjuster.name}`}>
          <AdjustmentPanel adjustment={adjustment} isAtLimit={adjustment.isAtLimit} />
          {adjustment.reason && adjustment.reason !== adjustments[index + 1]?.reason ? (
            <Text>{adjustment.reason}</Text>
          ) : null}
        </Fragment>
      ))}
      <Footnote icon={Hand} text={conclusion.text} />
      {conclusion.tradeOff ? (
        <Footnote icon={Scale} text={`Trade-off: ${conclusion.tradeOff}`} />
      ) : null}
    </>
  );
}

function ExcludedChanges({ records, conclusion }: Omit<ConclusionProps, "session">) {
  const now = useNow();
  const sentences = resolveExcludedChanges(records, conclusion).map(
    (change) =>
      `Left out: ${formatChangeDirection(change)}. That rode worse on ${formatDate(change.ratedAt, now)}.`,
  );
  return [...new Set(sentences)].map((text) => <Footnote key={text} icon={History} text={text} />);
}

interface ConclusionCardProps extends ConclusionProps {
  /** Named in the header, when the conclusion is about one component. */
  component: Component | undefined;
}

/** A proposal, a service recommendation, or the finding that no change is left to try. */
export function ConclusionCard({ component, ...props }: ConclusionCardProps) {
  const { records, session, conclusion } = props;
  return (
    <Card className={conclusion.kind === "service" ? "border-warning/40" : undefined}>
      <CardHeader
        title={getConclusionTitle(props)}
        detail={component && formatSuspensionName(component)}
      />
      {conclusion.kind === "changes" ? (
        <ProposedChanges {...props} />
      ) : (
        <Text>{conclusion.text}</Text>
      )}
      <ExcludedChanges records={records} conclusion={conclusion} />
      <AdviceSourceFootnote adviceSource={session.adviceSource} />
    </Card>
  );
}

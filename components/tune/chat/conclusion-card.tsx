import {
  formatSuspensionName,
  type AdviceSource,
  type BikeRecords,
  type Component,
  type TuneConclusion,
  type TuneSession,
} from "@detent/domain/records";
import {
  formatChangeDirection,
  listProposedAdjustments,
  resolveExcludedChanges,
} from "@detent/domain/tune";
import { formatDate } from "@detent/domain/units";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Hand from "lucide-react-native/icons/hand";
import History from "lucide-react-native/icons/history";
import Scale from "lucide-react-native/icons/scale";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Fragment } from "react";

import { AdjustmentPanel } from "@/components/suspension/adjustment-panel";
import { Card, CardHeader } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";

const CONCLUSION_TITLES: Record<TuneConclusion["kind"], string> = {
  changes: "Try this",
  service: "See a mechanic",
  none: "No change to suggest",
};

const SOURCE_FOOTNOTES: Record<AdviceSource, { icon: LucideIcon; text: string }> = {
  rules: { icon: BookOpen, text: "From Detent’s built-in tuning rules." },
  languageModel: { icon: Sparkles, text: "From an AI model, kept within your adjusters’ limits." },
};

interface ConclusionProps {
  records: BikeRecords;
  session: TuneSession;
  conclusion: TuneConclusion;
}

function ProposedChanges({ records, session, conclusion }: ConclusionProps) {
  return (
    <>
      {listProposedAdjustments(records.components, session).map((adjustment) => (
        <Fragment key={`${adjustment.component.id}/${adjustment.adjuster.name}`}>
          <AdjustmentPanel adjustment={adjustment} isAtLimit={adjustment.isAtLimit} />
          {adjustment.reason ? <Text>{adjustment.reason}</Text> : null}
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
        title={CONCLUSION_TITLES[conclusion.kind]}
        detail={component && formatSuspensionName(component)}
      />
      {conclusion.kind === "changes" ? (
        <ProposedChanges {...props} />
      ) : (
        <Text>{conclusion.text}</Text>
      )}
      <ExcludedChanges records={records} conclusion={conclusion} />
      <Footnote {...SOURCE_FOOTNOTES[session.adviceSource]} />
    </Card>
  );
}

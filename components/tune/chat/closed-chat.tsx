import type { BikeRecords, TuneSession } from "@detent/domain/records";
import { calculateTuneStatus, listAdvisedComponents, type TuneStatus } from "@detent/domain/tune";

import { OverdueServiceNotice } from "@/components/service/overdue-service-notice";

import { ChatLayout } from "./chat-layout";
import { ClosedChatActions } from "./closed-chat-actions";
import { ConclusionCard } from "./conclusion-card";
import { StatusNotice } from "./status-notice";

/** The statuses of advice that the user has yet to act on. */
const ACTIONABLE_STATUSES: TuneStatus[] = ["proposed", "service", "none"];

/** A chat that has a conclusion, or that was dismissed before it had one. */
export function ClosedChat({ records, session }: { records: BikeRecords; session: TuneSession }) {
  const components = listAdvisedComponents(records, session);
  return (
    <ChatLayout
      messages={session.messages}
      footer={<ClosedChatActions records={records} session={session} />}
    >
      <StatusNotice records={records} session={session} />
      {session.conclusion && (
        <ConclusionCard
          records={records}
          session={session}
          conclusion={session.conclusion}
          component={components.length === 1 ? components[0] : undefined}
        />
      )}
      {ACTIONABLE_STATUSES.includes(calculateTuneStatus(records, session)) && (
        <OverdueServiceNotice records={records} componentIds={components.map(({ id }) => id)} />
      )}
    </ChatLayout>
  );
}

import { joinDetails } from "@detent/domain/records";
import { isConversationOpen, TUNE_END_LABELS } from "@detent/domain/tune";
import { useLocalSearchParams } from "expo-router";

import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { ScreenFrame } from "@/components/ui/screen";
import { useRouteBike } from "@/hooks/use-route-bike";

import { TuneQuotaBadge } from "../tune-quota";
import { ClosedChat } from "./closed-chat";
import { OpenChat } from "./open-chat";

export function TuneChatScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const records = useRouteBike();
  const session = records?.tuneSessions.find(({ id }) => id === sessionId);
  if (!records || !session) return <MissingRecordScreen recordName="tune" />;

  const subtitle = joinDetails([records.bike.name, TUNE_END_LABELS[session.end]]);
  return (
    <ScreenFrame
      header={
        <StackHeader title="Tune" subtitle={subtitle}>
          <TuneQuotaBadge />
        </StackHeader>
      }
    >
      {isConversationOpen(session) ? (
        <OpenChat session={session} />
      ) : (
        <ClosedChat records={records} session={session} />
      )}
    </ScreenFrame>
  );
}

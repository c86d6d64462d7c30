import { countQuestions } from "@detent/domain/advice";
import type { TuneAnswer } from "@detent/domain/api";
import type { TuneSession } from "@detent/domain/records";
import { appendUserMessage } from "@detent/domain/tune";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { sendTuneMessage } from "@/data/actions/tune-actions";
import { getErrorMessage } from "@/data/error-messages";
import { useSession } from "@/hooks/use-session";
import { useIsConnected } from "@/hooks/use-sync";

import { useTuneRequest } from "../use-tune-request";
import { AnswerForm } from "./answer-form";
import { ChatLayout } from "./chat-layout";
import { FollowUpQuestion } from "./follow-up-question";
import { LoadingBubble } from "./message-bubble";

function NoReplyNotice({ session, error }: { session: TuneSession; error: Error | null }) {
  if (error) return <Notice tone="danger" text={getErrorMessage(error)} />;
  if (session.state !== "failed") return <Notice text="Your answer hasn’t been sent yet." />;
  return (
    <Notice
      tone="danger"
      title="The advice didn’t come through"
      text="That didn’t use up a tune, and your answers are saved."
    />
  );
}

/** A chat without a conclusion: it shows a question, waits for a reply, or offers a retry. */
export function OpenChat({ session }: { session: TuneSession }) {
  const { api } = useSession();
  const isConnected = useIsConnected();
  const { mutation, consentSheet } = useTuneRequest((answer: TuneAnswer) =>
    sendTuneMessage(api, session, answer),
  );

  const questionNumber = countQuestions(session.messages);
  const sendText = (text: string) => mutation.mutate({ questionNumber, text });
  // An answer shows at once, and stays for a retry until the stored session has its reply.
  const messages =
    mutation.variables?.questionNumber === questionNumber
      ? appendUserMessage(session.messages, mutation.variables.text, new Date(mutation.submittedAt))
      : session.messages;
  const lastMessage = messages.at(-1);

  if (lastMessage?.role === "assistant") {
    return (
      <ChatLayout
        messages={messages.slice(0, -1)}
        footer={<AnswerForm key={questionNumber} isDisabled={!isConnected} onSend={sendText} />}
      >
        <FollowUpQuestion
          bikeId={session.bikeId}
          question={lastMessage}
          questionNumber={questionNumber}
          isConnected={isConnected}
          onAnswer={sendText}
        />
      </ChatLayout>
    );
  }

  const retryButton = lastMessage && !mutation.isPending && (
    <Button label="Try again" icon={RefreshCw} onPress={() => sendText(lastMessage.text)} />
  );
  return (
    <ChatLayout messages={messages} footer={retryButton}>
      {mutation.isPending ? (
        <LoadingBubble />
      ) : (
        <NoReplyNotice session={session} error={mutation.error} />
      )}
      {consentSheet}
    </ChatLayout>
  );
}

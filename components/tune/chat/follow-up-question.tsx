import { MAX_QUESTION_COUNT } from "@detent/domain/advice";
import type { TuneMessage } from "@detent/domain/records";
import { router } from "expo-router";
import Ruler from "lucide-react-native/icons/ruler";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ConnectionNotice } from "@/components/ui/connection-notice";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";

import { MessageBubble } from "./message-bubble";

/** Matches the text, because a language model's question has no questionId. */
const SAG_QUESTION_PATTERN = /\bsag\b/i;

interface FollowUpQuestionProps {
  bikeId: string;
  question: TuneMessage;
  questionNumber: number;
  isConnected: boolean;
  onAnswer: (text: string) => void;
}

export function FollowUpQuestion({
  bikeId,
  question,
  questionNumber,
  isConnected,
  onAnswer,
}: FollowUpQuestionProps) {
  useAnnouncement(question.text);
  return (
    <>
      <View className="gap-1.5">
        <Text variant="caption">
          Question {questionNumber} of at most {MAX_QUESTION_COUNT}
        </Text>
        <MessageBubble message={question} />
      </View>
      {isConnected ? (
        <View className="flex-row flex-wrap gap-2">
          {question.quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => onAnswer(reply)} />
          ))}
        </View>
      ) : (
        <ConnectionNotice text="This chat is saved. Answer when you have a signal." />
      )}
      {SAG_QUESTION_PATTERN.test(question.text) && (
        <Button
          label="Measure my sag"
          icon={Ruler}
          variant="secondary"
          size="compact"
          className="self-start"
          onPress={() => router.push(`/bikes/${bikeId}/sag-check`)}
        />
      )}
    </>
  );
}

import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { retryRejectedMutation } from "@/data/actions/sync-actions";
import { API_ERROR_MESSAGES } from "@/data/error-messages";
import type { RejectedMutation } from "@/data/outbox";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";

import { MutationSummary } from "./mutation-summary";

export function RejectionPanel({ mutation, error }: RejectedMutation) {
  const { store } = useSession();
  const retryAction = useAction(() => retryRejectedMutation(store, mutation));
  const discardAction = useAction(() => store.outbox.removeRejection(mutation));
  return (
    <Panel>
      <MutationSummary mutation={mutation} />
      <Text color="danger">{API_ERROR_MESSAGES[error.code]}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="outline"
          size="compact"
          className="grow"
          isLoading={discardAction.isPending}
          onPress={discardAction.mutate}
        />
        <Button
          label="Try again"
          variant="outline"
          size="compact"
          className="grow"
          isLoading={retryAction.isPending}
          onPress={retryAction.mutate}
        />
      </View>
    </Panel>
  );
}

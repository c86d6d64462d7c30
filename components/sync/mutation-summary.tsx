import type { Mutation } from "@detent/domain/sync";
import { formatRelativeDate, formatTime } from "@detent/domain/units";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useSession } from "@/hooks/use-session";

import { describeMutation } from "./describe-mutation";

export function MutationSummary({ mutation }: { mutation: Mutation }) {
  const { store } = useSession();
  const now = useNow();
  return (
    <View accessible>
      <Text variant="strong" numberOfLines={3}>
        {describeMutation(mutation, ({ type, id }) => store.findRecord(type, id))}
      </Text>
      <Text variant="caption">
        {formatRelativeDate(mutation.editedAt, now)}, {formatTime(mutation.editedAt)}
      </Text>
    </View>
  );
}

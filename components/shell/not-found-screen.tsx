import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useApp } from "@/hooks/use-app";

export function NotFoundScreen() {
  const { sessionManager } = useApp();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title="Off the trail"
        text="That link doesn’t lead anywhere in Detent."
      >
        <Button
          label="Back to Detent"
          onPress={() => router.dismissTo(sessionManager.session ? "/" : "/welcome")}
        />
      </EmptyState>
    </Screen>
  );
}

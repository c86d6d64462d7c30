import type { TuneSession } from "@detent/domain/records";
import MessageCircle from "lucide-react-native/icons/message-circle";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { dismissTune } from "@/data/actions/tune-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";

import { openTuneChat } from "./navigation";

export function ResumeCard({ session }: { session: TuneSession }) {
  const { store } = useSession();
  const dismissAction = useAction(() => dismissTune(store, session));
  return (
    <Card className="flex-row items-center gap-1 py-3 pl-3 pr-1">
      <View className="flex-1">
        <ListRow
          icon={MessageCircle}
          iconColor="accent-text"
          title={session.state === "proposed" ? "Your advice is ready" : "Continue your tune"}
          subtitle={session.symptom}
          trailing={null}
          onPress={() => openTuneChat(session)}
        />
      </View>
      <Button
        label="Dismiss this tune"
        icon={X}
        variant="ghost"
        size="icon"
        onPress={() => dismissAction.mutate()}
      />
    </Card>
  );
}

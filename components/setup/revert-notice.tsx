import Undo2 from "lucide-react-native/icons/undo-2";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

/** The revert offer after it was declined. */
export function RevertNotice({ onOpen }: { onOpen: () => void }) {
  return (
    <Notice tone="warning" title="This tune rode worse" text="It’s still on the bike.">
      <Button
        label="Go back a step"
        icon={Undo2}
        variant="secondary"
        size="compact"
        onPress={onOpen}
      />
    </Notice>
  );
}

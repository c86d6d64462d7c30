import type { Ride } from "@detent/domain/records";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { navigateBack } from "@/components/ui/navigation";
import { deleteRide } from "@/data/actions/ride-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

function formatDeletionEffects(ride: Ride): string {
  const sentences = ["Its hours no longer count towards service."];
  if (ride.outcome !== null) sentences.push("Detent still remembers how the tune rode.");
  if (ride.source !== "manual") sentences.push("It won’t be imported again.");
  return sentences.join(" ");
}

export function DeleteRideRow({ ride }: { ride: Ride }) {
  const { store } = useSession();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteAction = useAction(async () => {
    await deleteRide(store, ride.id);
    showToast({ text: "Ride deleted", tone: "success" });
  });

  function confirmDeletion() {
    setIsSheetOpen(false);
    // Navigating first keeps MissingRecordScreen out of the closing transition.
    navigateBack();
    deleteAction.mutate();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        iconColor="danger"
        title="Delete ride"
        titleColor="danger"
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title="Delete this ride?"
          description={formatDeletionEffects(ride)}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

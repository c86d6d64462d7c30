import { formatBikeModel, type Bike, type Ride } from "@detent/domain/records";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import BikeIcon from "lucide-react-native/icons/bike";
import { useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { moveRide } from "@/data/actions/ride-actions";
import { useAction } from "@/hooks/use-action";
import { useAccountRecords } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

/** Renders nothing when the user has no other unarchived bike. */
export function MoveRideRow({ ride }: { ride: Ride }) {
  const { store } = useSession();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherBikes = useAccountRecords()
    .bikes.map(({ bike }) => bike)
    .filter((bike) => !bike.archived && bike.id !== ride.bikeId);
  const moveAction = useAction(async (bike: Bike) => {
    await moveRide(store, ride, bike.id);
    setIsSheetOpen(false);
    showToast({ text: `Moved to ${bike.name}`, tone: "success" });
  });

  if (otherBikes.length === 0) return null;
  return (
    <>
      <ListRow
        icon={ArrowRightLeft}
        title="Move to another bike"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Which bike was it?"
          description="The ride takes that bike’s setup from the same time, and its hours count towards that bike’s service."
          onClose={() => setIsSheetOpen(false)}
        >
          {otherBikes.map((bike) => (
            <ListRow
              key={bike.id}
              icon={BikeIcon}
              title={bike.name}
              subtitle={formatBikeModel(bike)}
              onPress={() => moveAction.mutate(bike)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

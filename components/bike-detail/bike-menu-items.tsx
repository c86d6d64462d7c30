import { findDefaultBike, type Bike } from "@detent/domain/records";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Gauge from "lucide-react-native/icons/gauge";
import Pencil from "lucide-react-native/icons/pencil";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import Ruler from "lucide-react-native/icons/ruler";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";

import { ListRow } from "@/components/ui/list-row";
import { navigateBack } from "@/components/ui/navigation";
import { setBikeArchived } from "@/data/actions/garage-actions";
import { updateUserSettings } from "@/data/actions/user-actions";
import { useAction } from "@/hooks/use-action";
import { useAccountRecords } from "@/hooks/use-records";
import { useRestoreBike } from "@/hooks/use-restore-bike";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

const LINKS = [
  { title: "Edit bike", icon: Pencil, path: "edit", requiresSetup: false },
  { title: "Setup history", icon: History, path: "setups", requiresSetup: false },
  { title: "New baseline", icon: Gauge, path: "baseline", requiresSetup: false },
  { title: "Check sag", icon: Ruler, path: "sag-check", requiresSetup: true },
];

interface BikeMenuItemsProps {
  bike: Bike;
  hasSetup: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function BikeMenuItems({ bike, hasSetup, onDelete, onClose }: BikeMenuItemsProps) {
  const { store } = useSession();
  const { showToast } = useToast();
  const { user, bikes } = useAccountRecords();
  const defaultBike = findDefaultBike(
    user,
    bikes.map((records) => records.bike),
  );

  const restoreBike = useRestoreBike(bike);
  const makeDefaultAction = useAction(async () => {
    await updateUserSettings(store, { defaultBikeId: bike.id });
    showToast({ text: `${bike.name} is your default bike`, tone: "success" });
  });
  const archiveAction = useAction(async () => {
    navigateBack();
    await setBikeArchived(store, bike.id, true);
    showToast({ text: `${bike.name} archived`, tone: "success" });
  });

  function selectItem(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <>
      {LINKS.filter(({ requiresSetup }) => hasSetup || !requiresSetup).map(
        ({ title, icon, path }) => (
          <ListRow
            key={path}
            title={title}
            icon={icon}
            onPress={() => selectItem(() => router.push(`/bikes/${bike.id}/${path}`))}
          />
        ),
      )}
      {!bike.archived && bike.id !== defaultBike?.id && (
        <ListRow
          title="Make default"
          subtitle="For imported rides and the Tune tab"
          icon={Star}
          trailing={null}
          onPress={() => selectItem(makeDefaultAction.mutate)}
        />
      )}
      <ListRow
        title={bike.archived ? "Restore" : "Archive"}
        subtitle={bike.archived ? "Put it back in your garage" : "Put it away and keep its history"}
        icon={bike.archived ? ArchiveRestore : Archive}
        trailing={null}
        onPress={() => selectItem(bike.archived ? restoreBike : archiveAction.mutate)}
      />
      <ListRow
        title="Delete"
        titleColor="danger"
        icon={Trash}
        iconColor="danger"
        trailing={null}
        onPress={onDelete}
      />
    </>
  );
}

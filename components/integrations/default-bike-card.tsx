import { findDefaultBike } from "@detent/domain/records";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { updateUserSettings } from "@/data/actions/user-actions";
import { useAction } from "@/hooks/use-action";
import { useAccountRecords } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

import { listBikeOptions } from "./bike-options";

export function DefaultBikeCard() {
  const { store } = useSession();
  const account = useAccountRecords();
  const defaultBike = findDefaultBike(
    account.user,
    account.bikes.map(({ bike }) => bike),
  );
  const selectAction = useAction((defaultBikeId: string) =>
    updateUserSettings(store, { defaultBikeId }),
  );

  return (
    <Card>
      <CardHeader title="Default bike" />
      <Text color="muted">
        {defaultBike
          ? "New rides that aren’t matched to a bike go here. You can move any ride later."
          : "Imported rides need a bike to go to."}
      </Text>
      {defaultBike ? (
        <ChipGroup
          label="Default bike"
          options={listBikeOptions(account)}
          value={defaultBike.id}
          onChange={selectAction.mutate}
        />
      ) : (
        <Button
          label="Add a bike"
          icon={Plus}
          variant="secondary"
          onPress={() => router.push("/add-bike")}
        />
      )}
    </Card>
  );
}

import { findSetupAt } from "@detent/domain/setup";
import { listRideComponents } from "@detent/domain/setup-history";
import { router } from "expo-router";

import { SetupValueCards } from "@/components/setup/setup-value-cards";
import { Text } from "@/components/ui/text";
import type { RideRecords } from "@/hooks/use-route-ride";

import { RideSetupRow } from "./ride-setup-row";

/** The setup that was in use at the ride's start, with every value. */
export function RideSetupSection({ ride, records }: RideRecords) {
  const setup = findSetupAt(records, ride.startAt);
  return (
    <>
      <Text role="heading" variant="heading" className="mt-2">
        Setup used
      </Text>
      <RideSetupRow
        records={records}
        setup={setup}
        subtitle="Name, compare or share"
        onPress={({ id }) => router.push(`/bikes/${ride.bikeId}/setups/${id}`)}
      />
      {setup && (
        <SetupValueCards
          components={listRideComponents(records.components, setup, ride.startAt)}
          setup={setup}
        />
      )}
    </>
  );
}

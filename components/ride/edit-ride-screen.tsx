import type { RideDetails } from "@detent/domain/rides";
import { useState } from "react";

import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { editRide } from "@/data/actions/ride-actions";
import { useRouteRide, type RideRecords } from "@/hooks/use-route-ride";
import { useSession } from "@/hooks/use-session";

import { RideForm } from "./ride-form";

function EditRideForm({ ride, records }: RideRecords) {
  const { store } = useSession();
  const [originalRide] = useState(ride);

  async function saveRide(details: RideDetails) {
    await editRide(store, records, originalRide, details);
    navigateBack();
  }

  return <RideForm records={records} ride={originalRide} onSubmit={saveRide} />;
}

export function EditRideScreen() {
  const rideRecords = useRouteRide();
  if (!rideRecords) return <MissingRecordScreen recordName="ride" />;
  return <EditRideForm {...rideRecords} />;
}

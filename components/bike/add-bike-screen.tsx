import { router } from "expo-router";

import { addBike } from "@/data/actions/bike-actions";
import { useSession } from "@/hooks/use-session";

import { INITIAL_ADD_BIKE_VALUES, listNewComponents, type AddBikeValues } from "./add-bike-form";
import { ADD_BIKE_STEPS } from "./add-bike-steps";
import { readBikeFields } from "./bike-form";
import { StepForm } from "./step-form";

export function AddBikeScreen() {
  const { store } = useSession();

  async function saveBike(values: AddBikeValues) {
    const bikeId = await addBike(store, readBikeFields(values), listNewComponents(values));
    // Bike Detail goes beneath Baseline, so that closing Baseline shows the new bike.
    router.dismissTo(`/bikes/${bikeId}`, { withAnchor: true });
    router.push(`/bikes/${bikeId}/baseline`);
  }

  return (
    <StepForm
      title="Add bike"
      steps={ADD_BIKE_STEPS}
      initialValues={INITIAL_ADD_BIKE_VALUES}
      submitLabel="Save bike"
      onSubmit={saveBike}
    />
  );
}

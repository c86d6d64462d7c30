import type { NewComponent } from "@detent/domain/bikes";
import { COMPONENT_KINDS, type ComponentKind } from "@detent/domain/records";
import { readNumberInput } from "@detent/domain/units";

import {
  INITIAL_SERVICE_VALUES,
  readInitialService,
} from "@/components/service/initial-service-form";

import type { BikeFormValues } from "./bike-form";
import {
  buildEmptyComponentValues,
  readComponentFields,
  type ComponentFormValues,
} from "./component-form";

export interface AddBikeValues extends BikeFormValues, Record<ComponentKind, ComponentFormValues> {
  /** A deselected component keeps what was typed, and is not saved. */
  hasComponent: Record<ComponentKind, boolean>;
}

export const INITIAL_ADD_BIKE_VALUES: AddBikeValues = {
  name: "",
  make: "",
  model: "",
  year: "",
  wheelSize: "29″",
  hasComponent: { fork: true, shock: true, dropper: false, brakes: false, drivetrain: false },
  fork: buildEmptyComponentValues("fork"),
  shock: buildEmptyComponentValues("shock"),
  dropper: buildEmptyComponentValues("dropper"),
  brakes: buildEmptyComponentValues("brakes"),
  drivetrain: buildEmptyComponentValues("drivetrain"),
};

export function listNewComponents(values: AddBikeValues): NewComponent[] {
  return COMPONENT_KINDS.filter((kind) => values.hasComponent[kind]).map((kind) => ({
    fields: readComponentFields(values[kind], readNumberInput(values.year)),
    service: readInitialService(INITIAL_SERVICE_VALUES),
    isOriginal: true,
  }));
}

import {
  isSuspensionKind,
  rebuildAdjusters,
  type AdjusterSnapshot,
  type ComponentFields,
} from "@detent/domain/bikes";
import { buildAdjusters, completeDetails, findCatalogDamper } from "@detent/domain/catalog";
import { NUMBER_LIMITS, type Component, type ComponentKind } from "@detent/domain/records";
import { readNumberInput } from "@detent/domain/units";
import { lazy, object } from "yup";

import { createNumberInputSchema } from "@/components/ui/form/input-schemas";

import { nameInputSchema, yearInputSchema } from "./bike-form";

/** An empty year is the bike's. An empty damper and a null springType are those that the model implies. */
export interface ComponentFormValues extends Pick<
  Component,
  "kind" | "brand" | "model" | "springType"
> {
  year: string;
  damper: string;
  travelMm: string;
  strokeMm: string;
  /** Null until the adjusters are stored or edited. */
  adjusterSnapshot: AdjusterSnapshot | null;
}

/** The props of a group of fields that edits a ComponentFormValues object. */
export interface ComponentFieldsProps {
  /** The object's path in the form. */
  name: string;
  bikeYear: number | null;
}

const travelRules = { range: NUMBER_LIMITS.travelMm, unitLabel: "mm", isInteger: true };
export const componentNamesSchema = object({ brand: nameInputSchema, model: nameInputSchema });
const suspensionSchema = componentNamesSchema.shape({
  model: nameInputSchema.required("Pick or type the model"),
  year: yearInputSchema,
  damper: nameInputSchema,
});
const SUSPENSION_SCHEMAS = {
  fork: suspensionSchema.shape({
    travelMm: createNumberInputSchema({ ...travelRules, requiredMessage: "Enter the travel" }),
  }),
  shock: suspensionSchema.shape({
    travelMm: createNumberInputSchema(travelRules),
    strokeMm: createNumberInputSchema({ range: NUMBER_LIMITS.strokeMm, unitLabel: "mm" }),
  }),
};

export const componentFormSchema = lazy(({ kind }: ComponentFormValues) =>
  isSuspensionKind(kind) ? SUSPENSION_SCHEMAS[kind] : componentNamesSchema,
);

export function buildEmptyComponentValues(kind: ComponentKind): ComponentFormValues {
  return {
    kind,
    brand: "",
    model: "",
    year: "",
    damper: "",
    travelMm: "",
    strokeMm: "",
    springType: null,
    adjusterSnapshot: null,
  };
}

/** What the model implies stays out of the form, so that it follows a corrected model. */
export function buildComponentValues(component: Component): ComponentFormValues {
  const { kind, brand, model, year, damper, travelMm, strokeMm, springType } = component;
  const implied = completeDetails<Component>({ ...component, damper: null, springType: null });
  return {
    kind,
    brand,
    model,
    year: year?.toString() ?? "",
    damper: damper === implied.damper ? "" : (damper ?? ""),
    travelMm: travelMm?.toString() ?? "",
    strokeMm: strokeMm?.toString() ?? "",
    springType: springType === implied.springType ? null : springType,
    adjusterSnapshot: component,
  };
}

export function readComponentFields(
  values: ComponentFormValues,
  bikeYear: number | null,
): ComponentFields {
  const { kind, springType, adjusterSnapshot } = values;
  const fields: ComponentFields = {
    kind,
    brand: values.brand.trim(),
    model: values.model.trim(),
    year: readNumberInput(values.year),
    damper: values.damper.trim() || null,
    travelMm: readNumberInput(values.travelMm),
    strokeMm: readNumberInput(values.strokeMm),
    springType,
    adjusters: [],
  };
  if (!isSuspensionKind(kind)) return fields;

  const details = completeDetails({ ...fields, year: fields.year ?? bikeYear });
  return {
    ...details,
    adjusters: adjusterSnapshot
      ? rebuildAdjusters(adjusterSnapshot, details)
      : buildAdjusters(details),
  };
}

/** True when the catalogue cannot supply the damper's adjusters, so that the user has to select them. */
export function hasUnknownDamper(fields: ComponentFields): boolean {
  return isSuspensionKind(fields.kind) && !findCatalogDamper(fields);
}

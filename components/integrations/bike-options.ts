import type { GearTarget } from "@detent/domain/api";
import type { AccountRecords } from "@detent/domain/records";

import type { Option } from "@/components/ui/options";

const DEFAULT_OPTION = { value: "default", label: "Your default bike" };
const IGNORE_OPTION = { value: "ignore", label: "Don’t import" };

export function listBikeOptions({ bikes }: AccountRecords): Option<string>[] {
  return bikes.flatMap(({ bike }) => (bike.archived ? [] : { value: bike.id, label: bike.name }));
}

export function listGearOptions(account: AccountRecords): Option<string>[] {
  return [...listBikeOptions(account), DEFAULT_OPTION, IGNORE_OPTION];
}

/** Gear that is mapped to an archived or deleted bike is not imported. */
export function getGearOption(
  account: AccountRecords,
  { bikeId, isIgnored }: GearTarget,
): Option<string> {
  if (isIgnored) return IGNORE_OPTION;
  if (bikeId === null) return DEFAULT_OPTION;
  return listBikeOptions(account).find(({ value }) => value === bikeId) ?? IGNORE_OPTION;
}

export function describeGearTarget(account: AccountRecords, target: GearTarget): string {
  const option = getGearOption(account, target);
  if (option === IGNORE_OPTION) return "Not imported";
  return option === DEFAULT_OPTION ? "Goes to your default bike" : `Goes to ${option.label}`;
}

export function readGearTarget(optionValue: string): GearTarget {
  const isIgnored = optionValue === IGNORE_OPTION.value;
  return {
    bikeId: isIgnored || optionValue === DEFAULT_OPTION.value ? null : optionValue,
    isIgnored,
  };
}

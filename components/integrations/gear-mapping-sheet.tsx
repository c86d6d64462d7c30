import type { GearMapping } from "@detent/domain/imports";

import { Form, SubmitButton } from "@/components/ui/form/form";
import { SelectField } from "@/components/ui/form/select-field";
import { Sheet } from "@/components/ui/sheet";
import { mapStravaGear } from "@/data/actions/import-actions";
import { useAccountRecords } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

import { getGearOption, listGearOptions, readGearTarget } from "./bike-options";

interface GearMappingSheetProps {
  mapping: GearMapping;
  onClose: () => void;
}

export function GearMappingSheet({ mapping, onClose }: GearMappingSheetProps) {
  const session = useSession();
  const account = useAccountRecords();
  return (
    <Sheet
      title={mapping.name}
      description="Earlier rides on this Strava bike follow your choice too, except those you moved yourself. Rides with a rating or notes are never removed."
      onClose={onClose}
    >
      <Form
        initialValues={{ target: getGearOption(account, mapping).value }}
        onSubmit={async ({ target }) => {
          await mapStravaGear(session, mapping.gearId, readGearTarget(target));
          onClose();
        }}
      >
        <>
          <SelectField
            name="target"
            label="Its rides go to"
            control="chips"
            options={listGearOptions(account)}
          />
          <SubmitButton label="Save" />
        </>
      </Form>
    </Sheet>
  );
}

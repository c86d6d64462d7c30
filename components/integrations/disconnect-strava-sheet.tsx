import type { StravaRemovalPreview } from "@detent/domain/imports";

import { Button } from "@/components/ui/button";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { Sheet } from "@/components/ui/sheet";
import { disconnectStrava } from "@/data/actions/import-actions";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { describeStravaRemoval } from "./import-messages";
import { ServiceHoursFields } from "./service-hours-fields";
import {
  createServiceHoursSchema,
  formatServiceHours,
  readCarriedHours,
  type ServiceHoursValues,
} from "./service-hours-form";

interface DisconnectStravaSheetProps {
  preview: StravaRemovalPreview;
  onClose: () => void;
}

export function DisconnectStravaSheet({ preview, onClose }: DisconnectStravaSheetProps) {
  const session = useSession();
  const { showToast } = useToast();
  const items = preview.affectedItems;

  async function submitHours(values: ServiceHoursValues) {
    await disconnectStrava(session, readCarriedHours(items, values));
    onClose();
    showToast({ text: "Strava is disconnected and its data is removed", tone: "success" });
  }

  return (
    <Sheet
      title="Disconnect Strava?"
      description={describeStravaRemoval(preview)}
      onClose={onClose}
    >
      <Form
        initialValues={formatServiceHours(items)}
        validationSchema={createServiceHoursSchema(items)}
        onSubmit={submitHours}
      >
        <>
          {items.length > 0 && <ServiceHoursFields items={items} />}
          <SubmitButton label="Confirm and disconnect" variant="danger" />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      </Form>
    </Sheet>
  );
}

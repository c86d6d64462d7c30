import { formatComponentName } from "@detent/domain/records";

import { useRouteComponent } from "@/components/service/use-route-component";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { Text } from "@/components/ui/text";

import { InstallComponentForm } from "./install-component-form";

export function ReplaceComponentScreen() {
  const route = useRouteComponent();
  if (!route) return <MissingRecordScreen recordName="part" />;

  const { records, component } = route;
  return (
    <InstallComponentForm
      records={records}
      kind={component.kind}
      title={`Replace ${component.kind}`}
      introduction={
        <Text color="muted">
          Replacing: {formatComponentName(component)}. Its rides and service history stay.
        </Text>
      }
    />
  );
}

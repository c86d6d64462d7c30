import { IntegrationsRow } from "@/components/integrations/integrations-row";
import { Card, CardHeader } from "@/components/ui/card";

export function ImportCard() {
  return (
    <Card>
      <CardHeader title="Import" />
      <IntegrationsRow />
    </Card>
  );
}

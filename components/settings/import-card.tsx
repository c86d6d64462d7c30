import { IntegrationsRow } from "@/components/integrations/integrations-row";
import { Card, CardHeader } from "@/components/ui/card";
import { useImportSources } from "@/hooks/use-import-sources";

export function ImportCard() {
  if (useImportSources().length === 0) return null;
  return (
    <Card>
      <CardHeader title="Import" />
      <IntegrationsRow />
    </Card>
  );
}

import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

export function ImportCard() {
  return (
    <Card>
      <CardHeader title="Import" />
      <ListRow
        icon={RefreshCw}
        title="Integrations"
        subtitle="Bring in your rides automatically"
        onPress={() => router.push("/integrations")}
      />
    </Card>
  );
}

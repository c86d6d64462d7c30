import FileBraces from "lucide-react-native/icons/file-braces";
import Mountain from "lucide-react-native/icons/mountain";
import Share from "lucide-react-native/icons/share";
import Wrench from "lucide-react-native/icons/wrench";
import { ActivityIndicator } from "react-native";

import { Card, CardHeader } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { buildAccountFile, buildRidesFile, buildServiceFile } from "@/data/export/export-files";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useThemeColors } from "@/hooks/use-theme";

const EXPORT_OPTIONS = [
  {
    icon: Mountain,
    title: "Rides",
    subtitle: "CSV, with each ride’s setup",
    buildFile: buildRidesFile,
  },
  {
    icon: Wrench,
    title: "Service history",
    subtitle: "CSV, with costs",
    buildFile: buildServiceFile,
  },
  {
    icon: FileBraces,
    title: "Everything",
    subtitle: "JSON, all of your data",
    buildFile: buildAccountFile,
  },
];

export function ExportCard({ title }: { title: string }) {
  const { store } = useSession();
  const { sharing, getNow } = useAdapters();
  const colors = useThemeColors();
  const shareAction = useAction(({ buildFile }: (typeof EXPORT_OPTIONS)[number]) =>
    sharing.shareFile(buildFile(store.records.getValue(), getNow())),
  );

  return (
    <Card>
      <CardHeader title={title} />
      {EXPORT_OPTIONS.map((option) => (
        <ListRow
          key={option.title}
          icon={option.icon}
          title={option.title}
          subtitle={option.subtitle}
          trailing={
            shareAction.isPending && shareAction.variables === option ? (
              <ActivityIndicator color={colors.muted} />
            ) : (
              <Icon icon={Share} color="muted" size={18} />
            )
          }
          onPress={() => {
            // Android rejects a second share request while one is open.
            if (!shareAction.isPending) shareAction.mutate(option);
          }}
        />
      ))}
    </Card>
  );
}

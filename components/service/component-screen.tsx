import {
  COMPONENT_KIND_LABELS,
  formatComponentName,
  joinDetails,
  type Component,
} from "@detent/domain/records";
import {
  buildComponentPath,
  listComponentVisits,
  listInstalledComponents,
} from "@detent/domain/service";
import { formatDate } from "@detent/domain/units";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Wrench from "lucide-react-native/icons/wrench";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardHeader } from "@/components/ui/card";
import { CardList } from "@/components/ui/card-list";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter, ScreenFrame } from "@/components/ui/screen";
import { useNow } from "@/hooks/use-now";

import { ComponentTasksCard } from "./component-tasks-card";
import { ComponentTotals } from "./component-totals";
import { openLogService } from "./navigation";
import { RemindersOffNotice } from "./reminders-off-notice";
import { useRouteComponent } from "./use-route-component";
import { VisitRow } from "./visit-row";

function ComponentLinks({ component }: { component: Component }) {
  const path = buildComponentPath(component);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Correct details"
        variant="secondary"
        className="grow"
        onPress={() => router.push(`${path}/edit`)}
      />
      <Button
        label="Replace"
        variant="secondary"
        className="grow"
        onPress={() => router.push(`${path}/replace`)}
      />
    </View>
  );
}

/** One component's tasks and service history. A replaced component has only its history. */
export function ComponentScreen() {
  const routeComponent = useRouteComponent();
  const now = useNow();
  if (!routeComponent) return <MissingRecordScreen recordName="part" />;

  const { records, component } = routeComponent;
  const visits = listComponentVisits(records, component.id);
  const isInstalled = listInstalledComponents(records.components).includes(component);
  return (
    <ScreenFrame
      header={
        <StackHeader
          title={formatComponentName(component)}
          subtitle={joinDetails([records.bike.name, COMPONENT_KIND_LABELS[component.kind]])}
        />
      }
    >
      <CardList
        items={visits}
        getKey={({ id }) => id}
        renderRow={(visit) => <VisitRow visit={visit} now={now} />}
        emptyText={
          isInstalled
            ? "Nothing logged yet. Older services can be logged too."
            : "No service was logged."
        }
      >
        <ComponentTotals {...routeComponent} visits={visits} />
        {isInstalled ? (
          <>
            <ComponentTasksCard {...routeComponent} now={now} />
            <RemindersOffNotice />
            <ComponentLinks component={component} />
          </>
        ) : (
          <Notice
            icon={Archive}
            title={
              component.removedAt ? `Removed ${formatDate(component.removedAt, now)}` : "Replaced"
            }
            text="This part is no longer on the bike, so new rides don’t count towards it."
          />
        )}
        <CardHeader title="History" />
      </CardList>
      {isInstalled && (
        <ScreenFooter>
          <Button label="Log service" icon={Wrench} onPress={() => openLogService(component)} />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}

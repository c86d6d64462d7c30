import Constants from "expo-constants";
import { View } from "react-native";

import { SubscriptionCard } from "@/components/billing/subscription-card";
import { ReminderSettingsCard } from "@/components/service/reminder-settings-card";
import { SyncStatus } from "@/components/sync/sync-status";
import { TabHeader } from "@/components/ui/header";
import { LegalLinks } from "@/components/ui/legal-links";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

import { AccountCard } from "./account-card";
import { AiConsentCard } from "./ai-consent-card";
import { ExportCard } from "./export-card";
import { ImportCard } from "./import-card";
import { RiderCards } from "./rider-cards";
import { ThemeCard } from "./theme-card";
import { UnitsCard } from "./units-card";

export function SettingsScreen() {
  return (
    <Screen
      header={
        <TabHeader overline="Rider, units and account" title="Your settings">
          <SyncStatus />
        </TabHeader>
      }
    >
      <RiderCards />
      <SubscriptionCard />
      <UnitsCard />
      <ThemeCard />
      <ReminderSettingsCard />
      <AiConsentCard />
      <ImportCard />
      <ExportCard title="Export" />
      <AccountCard />
      <View>
        <LegalLinks />
        <Text variant="caption" className="text-center">
          Detent {Constants.expoConfig?.version}
        </Text>
      </View>
    </Screen>
  );
}

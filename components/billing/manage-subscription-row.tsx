import type { StoreName } from "@detent/domain/api";
import CreditCard from "lucide-react-native/icons/credit-card";
import ExternalLink from "lucide-react-native/icons/external-link";
import { Linking } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";

import { STORES } from "./stores";

/** `storeName` is the store that sold the subscription, which need not be this device's. */
export function ManageSubscriptionRow({ storeName }: { storeName: StoreName }) {
  const { label, managementUrl } = STORES[storeName];
  return (
    <ListRow
      icon={CreditCard}
      title="Manage subscription"
      subtitle={`Opens ${label}`}
      trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
      onPress={() => void Linking.openURL(managementUrl)}
    />
  );
}

import type { PlanId } from "@detent/domain/api";
import { hasActiveSubscription } from "@detent/domain/records";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { LegalLinks } from "@/components/ui/legal-links";
import { navigateBack } from "@/components/ui/navigation";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { loadPlanProducts } from "@/data/billing/plans";
import { useAdapters } from "@/hooks/use-app";
import { useBilling } from "@/hooks/use-billing";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/hooks/use-records";
import { useIsConnected } from "@/hooks/use-sync";
import { useToast } from "@/hooks/use-toast";

import { BenefitsCard } from "./benefits-card";
import { BillingNotice } from "./billing-notice";
import { PaywallIntro } from "./paywall-intro";
import { formatPlanPrice, PlanPicker } from "./plan-picker";
import { PricesPlaceholder } from "./prices-placeholder";
import { STORES } from "./stores";
import { useIsStoreConfigured } from "./use-is-store-configured";

/** Covers a purchase, a restore, an approved pending purchase and a purchase on another device. */
function useCloseWhenSubscribed(): void {
  const isSubscriber = hasActiveSubscription(useUser(), useNow());
  const { showToast } = useToast();
  useFocusEffect(
    useCallback(() => {
      if (!isSubscriber) return;
      showToast({ text: "Detent Pro is on", tone: "success" });
      navigateBack();
    }, [isSubscriber, showToast]),
  );
}

export function PaywallScreen() {
  useCloseWhenSubscribed();
  const billing = useBilling();
  const { storeBilling } = useAdapters();
  const storeLabel = STORES[storeBilling.storeName].label;
  const isConnected = useIsConnected();
  const isStoreConfigured = useIsStoreConfigured();
  const productsQuery = useQuery({
    queryKey: ["planProducts"],
    queryFn: () => loadPlanProducts(storeBilling),
    enabled: isConnected && isStoreConfigured === true,
  });
  const products = isConnected ? productsQuery.data : undefined;
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (action: "purchase" | "restore") =>
      action === "purchase" ? billing.purchase(planId) : billing.restore(),
  });

  const header = <StackHeader title="Detent Pro" />;
  if (isStoreConfigured === false) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigateBack} />}>
        <PaywallIntro />
        <BenefitsCard />
        <Notice title="Not on sale yet" text={`Detent Pro isn’t available in ${storeLabel} yet.`} />
      </Screen>
    );
  }

  const footer = (
    <>
      <BillingNotice result={data} error={error} />
      <Button
        label={products ? `Subscribe for ${formatPlanPrice(products, planId)}` : "Subscribe"}
        isLoading={isPending && variables === "purchase"}
        isDisabled={!products || (isPending && variables === "restore")}
        onPress={() => mutate("purchase")}
      />
      <Button
        label="Restore purchases"
        variant="ghost"
        size="compact"
        className="-my-1"
        isLoading={isPending && variables === "restore"}
        isDisabled={!isConnected || (isPending && variables === "purchase")}
        onPress={() => mutate("restore")}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PaywallIntro />
      <BenefitsCard />
      {products ? (
        <PlanPicker products={products} selectedPlanId={planId} onSelect={setPlanId} />
      ) : (
        <PricesPlaceholder
          isConnected={isConnected}
          isLoading={productsQuery.isPending}
          onRetry={() => void productsQuery.refetch()}
        />
      )}
      <View className="-mb-5">
        <Text variant="caption" className="text-center">
          Renews automatically until you cancel. Cancel in {storeLabel} at least a day before it
          renews.
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

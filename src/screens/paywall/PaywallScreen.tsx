import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "@/components/IconButton";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import type { LegalDocument } from "./legal-documents";
import { LegalSheet } from "./LegalSheet";
import { PaywallLayout } from "./PaywallLayout";
import { getPaywallState, hasConfirmedAccess } from "./paywall-state";
import { PurchasePanel } from "./PurchasePanel";
import { RenewalTerms } from "./RenewalTerms";

export function PaywallScreen() {
  const navigateBack = useNavigateBack();
  const paywallState = useEntitlementStore(useShallow(getPaywallState));
  const isRequestSatisfied = useEntitlementStore((state) => state.isPaywallRequested && hasConfirmedAccess(state));
  const refreshStatus = useEntitlementStore((state) => state.refreshStatus);
  const resolvePaywallRequest = useEntitlementStore((state) => state.resolvePaywallRequest);
  const [openDocument, setOpenDocument] = useState<LegalDocument>();

  useEffect(() => {
    void refreshStatus();
    // Unmounting covers every way to leave: the Close button, the back button, the back swipe and a purchase.
    return resolvePaywallRequest;
  }, [refreshStatus, resolvePaywallRequest]);

  const closePaywall = useEffectEvent(navigateBack);
  useEffect(() => {
    if (isRequestSatisfied) closePaywall();
  }, [isRequestSatisfied]);

  return (
    <>
      <ScreenFrame hasOverlay={openDocument !== undefined}>
        <View className="flex-1">
          <View className="absolute right-3 top-2 z-10">
            <IconButton icon={X} label="Close" variant="filled" onPress={navigateBack} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center pt-3">
            <PaywallLayout>
              <PurchasePanel paywallState={paywallState} onClose={navigateBack} />
              <RenewalTerms paywallState={paywallState} onOpenDocument={setOpenDocument} />
            </PaywallLayout>
          </ScrollView>
        </View>
      </ScreenFrame>
      {openDocument && <LegalSheet document={openDocument} onDismiss={() => setOpenDocument(undefined)} />}
    </>
  );
}

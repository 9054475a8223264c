import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "@/components/IconButton";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import type { LegalDocument } from "./legal-documents";
import { LegalSheet } from "./LegalSheet";
import { getPaywallState, hasConfirmedAccess } from "./paywall-state";
import { ProductSummary } from "./ProductSummary";
import { PurchasePanel } from "./PurchasePanel";
import { RenewalTerms } from "./RenewalTerms";

/** Below these window heights the summary shrinks, so that the price and the button are visible without scrolling. */
const MIN_FULL_SUMMARY_HEIGHT = 780;
const MIN_SYMBOL_HEIGHT = 660;

const LAYOUT_CLASSES = {
  phone: { container: "max-w-form grow justify-between gap-4", summary: "", purchase: "" },
  tablet: { container: "max-w-[480px] gap-10", summary: "", purchase: "" },
  // The margin keeps the purchase column clear of the Close button.
  landscape: {
    container: "max-w-[920px] flex-row items-center gap-8",
    summary: "flex-[4]",
    purchase: "mr-11 flex-[5]",
  },
};

export function PaywallScreen() {
  const { height, isLandscape, isTablet, screenPadding } = useScreenLayout();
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

  const portraitClasses = isTablet ? LAYOUT_CLASSES.tablet : LAYOUT_CLASSES.phone;
  const layoutClasses = isLandscape ? LAYOUT_CLASSES.landscape : portraitClasses;
  return (
    <>
      <ScreenFrame hasOverlay={openDocument !== undefined}>
        <View className="flex-1">
          <View className="absolute right-3 top-2 z-10">
            <IconButton icon={X} label="Close" variant="filled" onPress={navigateBack} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center pt-3">
            <View className={`w-full ${layoutClasses.container}`} style={{ paddingHorizontal: screenPadding }}>
              <View className={layoutClasses.summary}>
                <ProductSummary
                  isSymbolVisible={isLandscape || height >= MIN_SYMBOL_HEIGHT}
                  isCompact={!isTablet && height < MIN_FULL_SUMMARY_HEIGHT}
                />
              </View>
              <View className={layoutClasses.purchase}>
                <PurchasePanel paywallState={paywallState} onClose={navigateBack} />
                <RenewalTerms paywallState={paywallState} onOpenDocument={setOpenDocument} />
              </View>
            </View>
          </ScrollView>
        </View>
      </ScreenFrame>
      {openDocument && <LegalSheet document={openDocument} onDismiss={() => setOpenDocument(undefined)} />}
    </>
  );
}

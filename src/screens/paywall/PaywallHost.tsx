import { useRouter } from "expo-router";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useEntitlementStore } from "@/store/AppStoresProvider";

/** Navigates to the Paywall when an access check fails, so the stores need no router. */
export function PaywallHost() {
  const router = useRouter();
  const isPaywallRequested = useEntitlementStore((state) => state.isPaywallRequested);

  useEffect(() => {
    if (!isPaywallRequested) return;
    Keyboard.dismiss();
    router.navigate("/paywall");
  }, [isPaywallRequested, router]);

  return null;
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { requireOptionalNativeModule } from "expo";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Platform } from "react-native";
import type { StoreBillingModule } from "@/entitlement/store-billing-module";
import { createStoreEntitlementService } from "@/entitlement/store-entitlement-service";
import type { EntitlementService, NetworkService } from "@/entitlement/types";

const APP_STORE_MANAGEMENT_URL = "https://apps.apple.com/account/subscriptions";
const GOOGLE_PLAY_MANAGEMENT_URL = "https://play.google.com/store/account/subscriptions";

export interface BillingServices {
  readonly entitlementService: EntitlementService;
  readonly networkService: NetworkService;
  /** `listener` runs when the app returns to the foreground. Returns a function that removes it. */
  readonly addForegroundListener: (listener: () => void) => () => void;
}

const networkService: NetworkService = {
  getIsOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  addChangeListener(listener) {
    let wasReachable: boolean | undefined;
    // Android also emits the event when only the signal strength changes.
    const subscription = addNetworkStateListener(({ isInternetReachable }) => {
      if (isInternetReachable === wasReachable) return;
      wasReachable = isInternetReachable;
      listener();
    });
    return () => subscription.remove();
  },
};

export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener();
  });
  return () => subscription.remove();
}

async function openManagementPage(): Promise<void> {
  await Linking.openURL(Platform.OS === "android" ? GOOGLE_PLAY_MANAGEMENT_URL : APP_STORE_MANAGEMENT_URL);
}

export function createBillingServices(): BillingServices {
  const entitlementService = createStoreEntitlementService({
    billingModule: requireOptionalNativeModule<StoreBillingModule>("StoreBilling"),
    keyValueStore: AsyncStorage,
    getIsOnline: networkService.getIsOnline,
    openManagementPage,
  });
  return { entitlementService, networkService, addForegroundListener };
}

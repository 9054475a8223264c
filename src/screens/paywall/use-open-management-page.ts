import { useServices } from "@/services/services";
import { useNotificationStore } from "@/store/AppStoresProvider";
import { STORE_NAME } from "./store-name";

export function useOpenManagementPage(): () => void {
  const { entitlementService } = useServices();
  const showToast = useNotificationStore((state) => state.showToast);
  return () => {
    entitlementService
      .openManagementPage()
      .catch(() => showToast({ tone: "error", message: `Couldn't open ${STORE_NAME}.` }));
  };
}

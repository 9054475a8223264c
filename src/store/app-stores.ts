import type { Services } from "@/services/services";
import { createEntitlementStore } from "./entitlement-store";
import { createNotificationStore } from "./notification-store";
import { createProjectsStore } from "./projects-store";
import { createSettingsStore } from "./settings-store";

export type AppStores = ReturnType<typeof createAppStores>;

/** Creates the stores that live as long as the app. */
export function createAppStores(services: Services) {
  const notifications = createNotificationStore();
  const entitlement = createEntitlementStore({ services });
  const settings = createSettingsStore({ services, notifications });
  const projects = createProjectsStore({ services, entitlement, notifications });
  return { notifications, entitlement, settings, projects };
}

/** Loads stored state and subscribes to system events. Returns a function that unsubscribes. */
export function startAppStores({ entitlement, settings, projects }: AppStores): () => void {
  void settings.getState().loadSettings();
  const stopStatusChecks = entitlement.getState().startStatusChecks();
  const stopPersistence = projects.getState().startPersistence();
  return () => {
    stopStatusChecks();
    stopPersistence();
  };
}

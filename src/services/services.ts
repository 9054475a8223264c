import { createContext } from "react";
import { useRequiredContext } from "@/hooks/use-required-context";
import type { BillingServices } from "./billing-services";
import type { DeviceServices } from "./device-services";
import type { ExportServices } from "./export-services";
import type { StorageServices } from "./storage-services";

/** Every platform dependency of the app. The entry point chooses the implementations. */
export type Services = StorageServices & BillingServices & ExportServices & DeviceServices;

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

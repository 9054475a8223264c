import { createBillingServices } from "@/services/billing-services";
import { createDeviceServices } from "@/services/device-services";
import { createExportServices } from "@/services/export-services";
import { createStorageServices } from "@/services/storage-services";
import { registerApp } from "./register-app";

registerApp({
  ...createStorageServices(),
  ...createExportServices(),
  ...createDeviceServices(),
  ...createBillingServices(),
});

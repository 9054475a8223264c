import "@expo/metro-runtime";
import { createElement } from "react";
import { Platform } from "react-native";
import { createDeviceServices } from "@/services/device-services";
import { createExportServices } from "@/services/export-services";
import { createStorageServices } from "@/services/storage-services";
import { registerApp } from "../register-app";
import { createDevBillingServices } from "./billing/billing-services";
import { BillingControlPanel } from "./billing/BillingControlPanel";
import { suppressClicksAfterCanvasTouches } from "./browser/canvas-clicks";
import { createBrowserDeviceServices } from "./browser/device-services";
import { createBrowserExportServices } from "./browser/export-services";
import { createBrowserStorageServices } from "./browser/storage-services";
import { emulateTileGestureCancellation } from "./browser/tile-gestures";

// On a phone only billing is replaced.
const platformServices =
  Platform.OS === "web"
    ? { ...createBrowserStorageServices(), ...createBrowserExportServices(), ...createBrowserDeviceServices() }
    : { ...createStorageServices(), ...createExportServices(), ...createDeviceServices() };

if (Platform.OS === "web") {
  suppressClicksAfterCanvasTouches();
  emulateTileGestureCancellation();
}

registerApp({ ...platformServices, ...createDevBillingServices() }, createElement(BillingControlPanel));

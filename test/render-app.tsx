import { act, renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { ServicesContext } from "@/services/services";
import { createFakeBillingServices } from "./fakes/billing-services";
import { createFakeDeviceServices } from "./fakes/device-services";
import { createFakeExportServices } from "./fakes/export-services";
import { createFakeStorageServices } from "./fakes/storage-services";

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function createFakeServices() {
  return {
    ...createFakeStorageServices(),
    ...createFakeBillingServices(),
    ...createFakeExportServices(),
    ...createFakeDeviceServices(),
  };
}

/** Advances the fake timers and settles the promises and renders that they cause. */
export async function advanceTime(milliseconds = 20) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app with fake timers. `services` overrides any of the fakes. */
export async function renderApp({ initialUrl = "/", services: overrides = {}, windowSize = PHONE_SIZE } = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const dimensions = { ...windowSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });

  const app = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The first step loads the stores and mounts the route; the second loads the route's data.
  await advanceTime();
  await advanceTime();
  return { services, getPathname: app.getPathname, unmount: app.unmount };
}

import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Platform } from "react-native";
import { createBillingServices } from "./billing-services";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));

test("a build without the native module reports storeUnavailable", async () => {
  await expect(createBillingServices().entitlementService.getStatus()).rejects.toMatchObject({
    code: "storeUnavailable",
  });
});

test("a connected network that does not reach the internet is offline", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createBillingServices().networkService.getIsOnline()).toBe(false);
});

test("a network event that leaves reachability unchanged is ignored", () => {
  const listener = jest.fn();
  createBillingServices().networkService.addChangeListener(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  for (const isInternetReachable of [false, true, true]) emitNetworkState({ isInternetReachable });

  expect(listener).toHaveBeenCalledTimes(2);
});

test("the foreground listener runs only for the active state", () => {
  const listener = jest.fn();
  createBillingServices().addForegroundListener(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  for (const appState of ["inactive", "background", "active"]) emitAppState(appState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("openManagementPage opens the subscriptions page of the platform's store", async () => {
  await createBillingServices().entitlementService.openManagementPage();

  const expectedHost = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

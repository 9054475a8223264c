import { createFakeKeyValueStore } from "@test/fakes/storage-services";
import { createNotificationStore } from "./notification-store";
import { createSettingsStore } from "./settings-store";

async function loadStore(keyValueStore, notifications = createNotificationStore()) {
  const store = createSettingsStore({ services: { keyValueStore }, notifications });
  await store.getState().loadSettings();
  return store;
}

test("a changed setting is loaded at the next start", async () => {
  const keyValueStore = createFakeKeyValueStore();
  (await loadStore(keyValueStore)).getState().updateSettings({ isGridVisible: false });

  const store = await loadStore(keyValueStore);

  expect(store.getState().isGridVisible).toBe(false);
});

test("one invalid setting does not reset the others", async () => {
  const store = await loadStore({ getItem: async () => '{"defaultConvention":"ANSI","defaultPaperSize":"B5"}' });

  expect(store.getState()).toMatchObject({ defaultConvention: "ANSI", defaultPaperSize: "A4" });
});

test("unreadable settings load as the defaults", async () => {
  const store = await loadStore({ getItem: async () => "{" });

  expect(store.getState()).toMatchObject({ isLoaded: true, isGridVisible: true });
});

test("a failed write shows a message", async () => {
  const keyValueStore = createFakeKeyValueStore();
  const notifications = createNotificationStore();
  const store = await loadStore(keyValueStore, notifications);
  jest.spyOn(keyValueStore, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

  store.getState().updateSettings({ isGridVisible: false });
  await new Promise(setImmediate);

  expect(notifications.getState().toast.message).toBe("Couldn't save your settings.");
});

test("using a symbol again moves it to the front of the recent symbols", async () => {
  const store = await loadStore(createFakeKeyValueStore());

  for (const defKey of ["relief", "check", "relief"]) store.getState().recordRecentSymbol(defKey);

  expect(store.getState().recentSymbolKeys).toEqual(["relief", "check"]);
});

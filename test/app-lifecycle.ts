import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { PROJECT_INDEX_KEY } from "@/persistence/project-index";
import { createFakeStorageServices } from "./fakes/storage-services";
import { renderApp } from "./render-app";

export async function emitAppState(appState: string) {
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === "change") listener(appState);
    }
  });
}

/** Starts a new app on a copy of the storage taken before the unmount, because a killed app runs no cleanup. */
export async function killAndRestartApp({ services, unmount }) {
  const storage = createFakeStorageServices();
  for (const storeName of ["projectFiles", "thumbnailFiles"]) {
    for (const fileName of services[storeName].listFileNames()) {
      storage[storeName].writeFile(fileName, services[storeName].readFile(fileName));
    }
  }
  await storage.keyValueStore.setItem(PROJECT_INDEX_KEY, await services.keyValueStore.getItem(PROJECT_INDEX_KEY));
  unmount();
  return renderApp({ services: storage });
}

import { uniq } from "es-toolkit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { conventionSchema, paperSchema } from "@/project/field-schemas";
import type { StorageServices } from "@/services/storage-services";
import { findSymbolDefinition } from "@/symbols/library";
import type { NotificationStore } from "./notification-store";

const STORAGE_KEY = "settings";
const MAX_RECENT_SYMBOL_COUNT = 12;

// `catch` supplies each default, so one missing or invalid field does not reset the others.
const settingsSchema = z.object({
  defaultConvention: conventionSchema.catch("ISO"),
  defaultPaperSize: paperSchema.shape.paperSize.catch("A4"),
  isGridVisible: z.boolean().catch(true),
  recentSymbolKeys: z.array(z.string().refine((key) => findSymbolDefinition(key) !== undefined)).catch([]),
});

type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  readonly isLoaded: boolean;
  readonly loadSettings: () => Promise<void>;
  readonly updateSettings: (changes: Partial<Settings>) => void;
  /** Moves `defKey` to the front of `recentSymbolKeys`. */
  readonly recordRecentSymbol: (defKey: string) => void;
}

interface SettingsDependencies {
  readonly services: Pick<StorageServices, "keyValueStore">;
  readonly notifications: NotificationStore;
}

export function createSettingsStore({ services, notifications }: SettingsDependencies): StoreApi<SettingsState> {
  const { showToast } = notifications.getState();

  return createStore<SettingsState>()((set, get) => ({
    ...settingsSchema.parse({}),
    isLoaded: false,

    async loadSettings() {
      try {
        const text = await services.keyValueStore.getItem(STORAGE_KEY);
        if (text !== null) set(settingsSchema.parse(JSON.parse(text)));
      } catch {
        showToast({ message: "Couldn't read your settings, so the defaults are in use.", tone: "warning" });
      }
      set({ isLoaded: true });
    },

    updateSettings(changes) {
      set(changes);
      services.keyValueStore
        .setItem(STORAGE_KEY, JSON.stringify(settingsSchema.parse(get())))
        .catch(() => showToast({ message: "Couldn't save your settings.", tone: "error" }));
    },

    recordRecentSymbol(defKey) {
      const { recentSymbolKeys, updateSettings } = get();
      updateSettings({ recentSymbolKeys: uniq([defKey, ...recentSymbolKeys]).slice(0, MAX_RECENT_SYMBOL_COUNT) });
    },
  }));
}

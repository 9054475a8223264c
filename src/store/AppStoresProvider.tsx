import { createContext, type PropsWithChildren, useEffect, useState } from "react";
import { type ExtractState, useStore } from "zustand";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useServices } from "@/services/services";
import { type AppStores, createAppStores, startAppStores } from "./app-stores";

type Selector<Name extends keyof AppStores, Value> = (state: ExtractState<AppStores[Name]>) => Value;

const AppStoresContext = createContext<AppStores | undefined>(undefined);

export function AppStoresProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));
  useEffect(() => startAppStores(stores), [stores]);
  return <AppStoresContext value={stores}>{children}</AppStoresContext>;
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, "AppStoresProvider");
}

export function useNotificationStore<Value>(selectValue: Selector<"notifications", Value>): Value {
  return useStore(useAppStores().notifications, selectValue);
}

export function useEntitlementStore<Value>(selectValue: Selector<"entitlement", Value>): Value {
  return useStore(useAppStores().entitlement, selectValue);
}

export function useSettingsStore<Value>(selectValue: Selector<"settings", Value>): Value {
  return useStore(useAppStores().settings, selectValue);
}

export function useProjectsStore<Value>(selectValue: Selector<"projects", Value>): Value {
  return useStore(useAppStores().projects, selectValue);
}

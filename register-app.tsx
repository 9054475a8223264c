import "./global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { type Services, ServicesContext } from "@/services/services";

const routeContext = require.context("./app", true, /\.tsx$/);

/** Starts the app with `services`. `overlay` is rendered above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </ServicesContext>
    );
  });
}

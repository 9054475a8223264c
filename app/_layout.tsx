import { AppShell } from "@/screens/root/AppShell";

/** A screen that a link opens has the Projects list beneath it. */
export const unstable_settings = { anchor: "index" };

export default function RootLayout() {
  return <AppShell />;
}

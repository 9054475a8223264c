import { LicensesScreen } from "@/screens/about/LicensesScreen";

export default function LicensesRoute() {
  return <LicensesScreen />;
}

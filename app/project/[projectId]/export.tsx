import { ExportScreen } from "@/screens/export/ExportScreen";

export default function ExportRoute() {
  return <ExportScreen />;
}

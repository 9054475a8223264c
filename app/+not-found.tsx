import { NotFoundScreen } from "@/screens/root/NotFoundScreen";

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}

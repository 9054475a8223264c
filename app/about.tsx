import { AboutScreen } from "@/screens/about/AboutScreen";

export default function AboutRoute() {
  return <AboutScreen />;
}

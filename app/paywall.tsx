import { PaywallScreen } from "@/screens/paywall/PaywallScreen";

export default function PaywallRoute() {
  return <PaywallScreen />;
}

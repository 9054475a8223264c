import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { Typography } from "@/components/Typography";
import { STORE_TIMEOUT } from "@/entitlement/entitlement-monitor";
import { controlPanelStore, fakeBilling } from "./billing-services";
import type { BillingScript } from "./fake-billing";

const FIELD_OPTIONS: { [Field in keyof BillingScript]: readonly SegmentOption<BillingScript[Field]>[] } = {
  subscription: [
    { value: "none", label: "None" },
    { value: "trial", label: "Trial" },
    { value: "active", label: "Active" },
    { value: "lapsed", label: "Lapsed" },
  ],
  purchaseResult: [
    { value: "purchased", label: "Buy" },
    { value: "pending", label: "Pend" },
    { value: "cancelled", label: "Cancel" },
    { value: "refused", label: "Refuse" },
    { value: "failed", label: "Fail" },
  ],
  responseDelay: [
    { value: 0, label: "Instant" },
    { value: 3000, label: "Slow" },
    { value: 2 * STORE_TIMEOUT, label: "Timeout" },
  ],
  isStoreReachable: [
    { value: true, label: "Reachable" },
    { value: false, label: "Unreachable" },
  ],
  isOnline: [
    { value: true, label: "Online" },
    { value: false, label: "Offline" },
  ],
};

/** Scripts the fake store. Settings > Manage subscription opens it. */
export function BillingControlPanel() {
  const isOpen = useStore(controlPanelStore, (state) => state.isOpen);
  if (!isOpen) return null;

  return (
    <View accessibilityViewIsModal className="absolute inset-0 bg-background">
      {/* The panel is outside the router's safe area provider, so fixed padding clears the system bars. */}
      <ScrollView contentContainerClassName="w-full max-w-form gap-4 self-center px-5 py-16">
        <Typography variant="title" role="heading">
          Fake store
        </Typography>
        <ScriptField field="subscription" label="Subscription" />
        <ScriptField field="purchaseResult" label="Next purchase" />
        <ScriptField field="responseDelay" label="Response time" />
        <ScriptField field="isStoreReachable" label="Store" />
        <ScriptField field="isOnline" label="Network" />
        <ActionButton label="Done" onPress={() => controlPanelStore.setState({ isOpen: false })} />
      </ScrollView>
    </View>
  );
}

function ScriptField({ field, label }: { readonly field: keyof BillingScript; readonly label: string }) {
  const value = useStore(fakeBilling.billingScript, (script) => script[field]);
  const options = FIELD_OPTIONS[field];
  return (
    <FormField label={label}>
      <SegmentedControl
        label={label}
        options={options.map((option, index) => ({ label: option.label, value: index }))}
        value={options.findIndex((option) => option.value === value)}
        onChange={(index) => fakeBilling.billingScript.setState({ [field]: options[index]?.value })}
      />
    </FormField>
  );
}

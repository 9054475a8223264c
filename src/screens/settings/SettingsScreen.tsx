import { useRouter } from "expo-router";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Info from "lucide-react-native/icons/info";
import { FormField } from "@/components/FormField";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { CONVENTION_OPTIONS, PAPER_SIZE_OPTIONS } from "@/components/project-options";
import { ScrollScreen } from "@/components/ScrollScreen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";
import { SubscriptionRows } from "@/screens/paywall/SubscriptionRows";
import { useSettingsStore } from "@/store/AppStoresProvider";
import { SwitchRow } from "./SwitchRow";

export function SettingsScreen() {
  const router = useRouter();
  const isGridVisible = useSettingsStore((state) => state.isGridVisible);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <ScrollScreen title="Settings">
      <FormField label="New projects">
        <ProjectDefaults />
      </FormField>
      <FormField label="Editor">
        <ListGroup>
          <SwitchRow
            icon={Grid3x3}
            label="Grid"
            description="Snapping stays on"
            isOn={isGridVisible}
            onChange={(isOn) => updateSettings({ isGridVisible: isOn })}
          />
        </ListGroup>
      </FormField>
      <FormField label="Subscription">
        <ListGroup>
          <SubscriptionRows />
        </ListGroup>
      </FormField>
      <ListGroup>
        <ListRow icon={Info} label="About Portline" onPress={() => router.navigate("/about")} />
      </ListGroup>
      <Typography variant="caption" color="foregroundTertiary" className="text-center">
        No account. Portline never uploads your drawings.
      </Typography>
    </ScrollScreen>
  );
}

function ProjectDefaults() {
  const defaultConvention = useSettingsStore((state) => state.defaultConvention);
  const defaultPaperSize = useSettingsStore((state) => state.defaultPaperSize);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Surface className="gap-2 p-3">
      <Typography className="px-1">Default convention</Typography>
      <SegmentedControl
        label="Default convention"
        options={CONVENTION_OPTIONS}
        value={defaultConvention}
        onChange={(value) => updateSettings({ defaultConvention: value })}
      />
      <Typography className="mt-2 px-1">Default paper size</Typography>
      <SegmentedControl
        label="Default paper size"
        options={PAPER_SIZE_OPTIONS}
        value={defaultPaperSize}
        onChange={(value) => updateSettings({ defaultPaperSize: value })}
      />
    </Surface>
  );
}

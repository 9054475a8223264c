import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import type { Tone } from "@/components/tones";
import { Typography } from "@/components/Typography";
import { useWorkspaceStore } from "../WorkspaceProvider";

interface PanelHeaderProps {
  readonly title: string;
  readonly rowCount: number;
  readonly tone?: Tone;
}

export function PanelHeader({ title, rowCount, tone = "info" }: PanelHeaderProps) {
  const closePanel = useWorkspaceStore((state) => state.closePanel);
  return (
    <View className="flex-row items-center justify-between border-b border-outline pl-4 pr-1">
      <View className="shrink flex-row items-center gap-2">
        <Typography variant="bodyStrong" role="heading">
          {title}
        </Typography>
        {rowCount > 0 && <Pill label={String(rowCount)} tone={tone} />}
      </View>
      <IconButton icon={X} label={`Close ${title.toLowerCase()}`} color="foregroundSecondary" onPress={closePanel} />
    </View>
  );
}

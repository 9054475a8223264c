import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { ZoomableSheet } from "@/components/camera/ZoomableSheet";
import { IconButton } from "@/components/IconButton";
import { ModalLayer } from "@/components/ModalLayer";
import { Typography } from "@/components/Typography";
import type { Project, Sheet } from "@/project/types";
import { buildScene } from "@/scene/build-scene";
import { formatSheetNumber } from "./PagePreview";

interface PageZoomViewProps {
  readonly project: Project;
  readonly sheet: Sheet;
  readonly onDismiss: () => void;
}

export function PageZoomView({ project, sheet, onDismiss }: PageZoomViewProps) {
  const title = formatSheetNumber(project, sheet);
  return (
    <ModalLayer onDismiss={onDismiss} backdropOpacity={1}>
      <View className="min-h-14 w-full flex-row items-center gap-2 pl-5 pr-3">
        <Typography variant="heading" role="heading" className="flex-1">
          {title}
        </Typography>
        <IconButton icon={X} label="Close" variant="filled" onPress={onDismiss} />
      </View>
      <View className="w-full flex-1">
        <ZoomableSheet scene={buildScene(project, sheet.id)} label={title} />
      </View>
    </ModalLayer>
  );
}

import { noop } from "es-toolkit";
import { ActivityIndicator, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ModalDialog } from "@/components/ModalDialog";
import { Typography } from "@/components/Typography";
import { useBackButton } from "@/hooks/use-back-button";
import { colors } from "@/theme/tokens";
import type { ExportJob, ExportProgress } from "./use-export-job";

interface ExportProgressDialogProps {
  readonly job: ExportJob;
  readonly onCancel: () => void;
}

export function ExportProgressDialog({ job: { fileLabel, progress }, onCancel }: ExportProgressDialogProps) {
  const title = `Creating the ${fileLabel}`;
  useBackButton(onCancel);
  return (
    // The backdrop does not cancel, because the second tap of a double tap lands on it.
    <ModalDialog label={title} onDismiss={noop}>
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={colors.accentForeground} />
        <Typography variant="heading" role="heading" className="flex-1">
          {title}
        </Typography>
      </View>
      {progress && <ProgressBar progress={progress} />}
      <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
    </ModalDialog>
  );
}

/** Writing the file is one more step after the last sheet. */
function ProgressBar({ progress: { completedSheetCount, sheetCount } }: { readonly progress: ExportProgress }) {
  const percentage = Math.round((100 * completedSheetCount) / (sheetCount + 1));
  const description =
    completedSheetCount < sheetCount ? `Drawing sheet ${completedSheetCount + 1} of ${sheetCount}` : "Writing the file";
  return (
    <View
      accessible
      role="progressbar"
      aria-label={description}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-panelBackground">
        <View className="h-2 min-w-4 rounded-full bg-accent" style={{ width: `${percentage}%` }} />
      </View>
      <Typography variant="detail" color="foregroundSecondary">
        {description}
      </Typography>
    </View>
  );
}

import FileDown from "lucide-react-native/icons/file-down";
import { ActionButton } from "@/components/ActionButton";
import { useProjectsStore } from "@/store/AppStoresProvider";

export function ImportButton({ visibleLabel }: { readonly visibleLabel?: string }) {
  const importProject = useProjectsStore((state) => state.importProject);
  const isImporting = useProjectsStore((state) => state.isImporting);
  const label = isImporting ? "Importing…" : "Import project";
  return (
    <ActionButton
      label={label}
      visibleLabel={visibleLabel}
      variant="text"
      icon={FileDown}
      isBusy={isImporting}
      onPress={importProject}
    />
  );
}

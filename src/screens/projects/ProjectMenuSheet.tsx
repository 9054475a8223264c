import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import type { ProjectSummary } from "@/persistence/project-summary";
import { useAppStores } from "@/store/AppStoresProvider";
import { runWithAccess } from "@/store/run-with-access";
import { getProjectName } from "./project-labels";

interface ProjectMenuSheetProps {
  readonly summary: ProjectSummary;
  readonly onRename: () => void;
  readonly onClose: () => void;
}

export function ProjectMenuSheet({ summary, onRename, onClose }: ProjectMenuSheetProps) {
  const { projects, entitlement, notifications } = useAppStores();
  const { duplicateProject, shareProject, deleteProject } = projects.getState();
  const name = getProjectName(summary);

  function selectAction(action: () => void) {
    onClose();
    runWithAccess(entitlement, action);
  }

  function confirmDeletion() {
    notifications.getState().showDialog({
      title: "Delete this project?",
      message: `“${name}” and all its sheets will be deleted from this device. This can't be undone.`,
      tone: "error",
      actions: [
        { label: "Delete project", variant: "destructive", onPress: () => deleteProject(summary.id) },
        { label: "Cancel" },
      ],
    });
  }

  return (
    <ModalSheet title={name} onDismiss={onClose}>
      <ListGroup>
        {summary.status === "readable" && (
          <>
            <ListRow icon={Pencil} label="Rename" accessory={null} onPress={() => selectAction(onRename)} />
            <ListRow
              icon={Copy}
              label="Duplicate"
              accessory={null}
              onPress={() => selectAction(() => duplicateProject(summary.id))}
            />
            <ListRow
              icon={Share}
              label="Share project file"
              description="For a backup or another device"
              accessory={null}
              onPress={() => selectAction(() => shareProject(summary.id))}
            />
          </>
        )}
        <ListRow
          icon={Trash}
          label="Delete"
          isDestructive
          accessory={null}
          onPress={() => selectAction(confirmDeletion)}
        />
      </ListGroup>
    </ModalSheet>
  );
}

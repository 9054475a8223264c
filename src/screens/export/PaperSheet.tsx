import { ActionButton } from "@/components/ActionButton";
import { ModalSheet } from "@/components/ModalSheet";
import { PaperField } from "@/components/PaperField";
import { setPaper } from "@/project/commands/project-properties";
import type { Paper } from "@/project/types";
import { useEditorStore } from "@/store/EditorStoreProvider";

/** Each choice applies at once, so the preview behind the sheet shows its effect. */
export function PaperSheet({ onDismiss }: { readonly onDismiss: () => void }) {
  const project = useEditorStore((state) => state.project);
  const applyEdit = useEditorStore((state) => state.applyEdit);

  function changePaper(paper: Paper) {
    applyEdit("changePaper", (currentProject) => setPaper(currentProject, paper));
  }

  return (
    <ModalSheet title="Paper" onDismiss={onDismiss} action={<ActionButton label="Done" onPress={onDismiss} />}>
      <PaperField value={project} onChange={changePaper} />
    </ModalSheet>
  );
}

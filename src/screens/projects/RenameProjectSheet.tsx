import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { ActionButton } from "@/components/ActionButton";
import { FormTextField } from "@/components/FormTextField";
import { ModalSheet } from "@/components/ModalSheet";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import type { ProjectSummary } from "@/persistence/project-summary";
import { projectNameSchema } from "@/project/field-schemas";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { getProjectName } from "./project-labels";

const formSchema = z.object({ name: projectNameSchema });

interface RenameProjectSheetProps {
  readonly summary: ProjectSummary;
  readonly onClose: () => void;
}

export function RenameProjectSheet({ summary, onClose }: RenameProjectSheetProps) {
  const renameProject = useProjectsStore((state) => state.renameProject);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: getProjectName(summary) },
  });
  const dismissSheet = useDiscardConfirmation(formState.isDirty, onClose);

  const submitForm = handleSubmit(({ name }) => {
    onClose();
    renameProject(summary.id, name);
  });

  return (
    <ModalSheet
      title="Rename project"
      onDismiss={dismissSheet}
      action={<ActionButton label="Save name" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </ModalSheet>
  );
}

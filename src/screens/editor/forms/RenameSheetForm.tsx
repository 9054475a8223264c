import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormTextField } from "@/components/FormTextField";
import { renameSheet } from "@/project/commands/sheets";
import { sheetTitleSchema } from "@/project/field-schemas";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { EditorForm } from "./EditorForm";

const formSchema = z.object({ title: sheetTitleSchema });

export function RenameSheetForm({ onClose }: { readonly onClose: () => void }) {
  const sheet = useEditorStore(getActiveSheet);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: sheet.title },
    mode: "onChange",
  });

  const saveTitle = handleSubmit(({ title }) =>
    applyEdit("renameSheet", (project, { sheetId }) => renameSheet(project, { sheetId, title }), onClose),
  );

  return (
    <EditorForm
      title="Rename sheet"
      submitLabel="Save title"
      isDirty={formState.isDirty}
      onSubmit={() => void saveTitle()}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Sheet title"
        placeholder="Optional"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveTitle()}
      />
    </EditorForm>
  );
}

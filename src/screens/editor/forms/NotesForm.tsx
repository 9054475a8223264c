import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { FormTextField } from "@/components/FormTextField";
import { Typography } from "@/components/Typography";
import { setSymbolNote } from "@/project/commands/symbol-properties";
import { noteSchema } from "@/project/field-schemas";
import { MAX_NOTE_LENGTH } from "@/project/limits";
import type { SymbolInstance } from "@/project/types";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { EditorForm } from "./EditorForm";

const formSchema = z.object({ note: noteSchema });

interface NotesFormProps {
  readonly symbol: SymbolInstance;
  readonly onClose: () => void;
}

export function NotesForm({ symbol, onClose }: NotesFormProps) {
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: symbol.note },
    mode: "onChange",
  });
  // noteSchema counts code points.
  const noteLength = Array.from(useWatch({ control, name: "note" }).trim()).length;

  const saveNote = handleSubmit(({ note }) =>
    applyEdit(
      "editNote",
      (project, { sheetId }) => setSymbolNote(project, { sheetId, symbolId: symbol.id, note }),
      onClose,
    ),
  );

  return (
    <EditorForm
      title={`Notes for ${symbol.designator}`}
      submitLabel="Save note"
      isDirty={formState.isDirty}
      onSubmit={() => void saveNote()}
      onClose={onClose}
    >
      <View>
        {/* `maxLength` would cut pasted text without saying so. The schema's message names the limit instead. */}
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Pressure, power or any other spec"
          multiline
          autoFocus
        />
        <Typography
          variant="detail"
          color={noteLength > MAX_NOTE_LENGTH ? "statusError" : "foregroundTertiary"}
          aria-label={`${noteLength} of ${MAX_NOTE_LENGTH} characters`}
          className="absolute right-0 top-0"
        >
          {noteLength}/{MAX_NOTE_LENGTH}
        </Typography>
      </View>
    </EditorForm>
  );
}

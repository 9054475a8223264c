import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, type FieldPath, useForm } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import { FormTextField } from "@/components/FormTextField";
import { PaperField } from "@/components/PaperField";
import { updateTitleBlock } from "@/project/commands/project-properties";
import { paperSchema, sheetTitleSchema, titleBlockSchema } from "@/project/field-schemas";
import { useServices } from "@/services/services";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { EditorForm } from "./EditorForm";

const formSchema = titleBlockSchema.extend({ sheetTitle: sheetTitleSchema, paper: paperSchema });

export function TitleBlockForm({ onClose }: { readonly onClose: () => void }) {
  const { DatePicker } = useServices();
  const { titleBlock, paperSize, orientation } = useEditorStore((state) => state.project);
  const sheet = useEditorStore(getActiveSheet);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...titleBlock, sheetTitle: sheet.title, paper: { paperSize, orientation } },
    mode: "onChange",
  });

  const saveTitleBlock = handleSubmit(({ sheetTitle, paper, ...fields }) =>
    applyEdit(
      "editTitleBlock",
      (project, { sheetId }) => updateTitleBlock(project, { sheetId, sheetTitle, titleBlock: fields, ...paper }),
      onClose,
    ),
  );

  /** The keyboard's Next key moves to `nextField` and leaves the keyboard open. */
  function getNextKeyProps(nextField: FieldPath<z.input<typeof formSchema>>) {
    return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(nextField) } as const;
  }

  return (
    <EditorForm
      title="Title block"
      submitLabel="Save title block"
      isDirty={formState.isDirty}
      onSubmit={() => void saveTitleBlock()}
      onClose={onClose}
    >
      <FormTextField control={control} name="jobName" label="Job name" {...getNextKeyProps("jobNumber")} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormTextField
          control={control}
          name="jobNumber"
          label="Job number"
          autoCapitalize="characters"
          autoCorrect={false}
          className="w-40 grow"
          {...getNextKeyProps("revision")}
        />
        <FormTextField
          control={control}
          name="revision"
          label="Revision"
          autoCapitalize="characters"
          autoCorrect={false}
          className="w-40 grow"
          {...getNextKeyProps("customer")}
        />
      </View>
      <FormTextField
        control={control}
        name="customer"
        label="Customer"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps("drawnBy")}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormTextField
          control={control}
          name="drawnBy"
          label="Drawn by"
          autoCapitalize="words"
          autoCorrect={false}
          className="w-40 grow"
          {...getNextKeyProps("sheetTitle")}
        />
        <View className="min-w-40 grow">
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DatePicker
                label="Date"
                errorMessage={fieldState.error?.message}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="sheetTitle"
        label="Sheet title"
        placeholder="Optional, for this sheet only"
        returnKeyType="done"
        onSubmitEditing={() => void saveTitleBlock()}
      />
      <Controller
        control={control}
        name="paper"
        render={({ field }) => <PaperField value={field.value} onChange={field.onChange} />}
      />
    </EditorForm>
  );
}

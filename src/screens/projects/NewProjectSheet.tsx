import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { FormTextField } from "@/components/FormTextField";
import { ModalSheet } from "@/components/ModalSheet";
import { PaperField } from "@/components/PaperField";
import { CONVENTION_OPTIONS } from "@/components/project-options";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { createProject } from "@/project/create-project";
import { conventionSchema, paperSchema, projectNameSchema } from "@/project/field-schemas";
import { createStarterProject } from "@/starters/create-starter-project";
import type { Starter } from "@/starters/types";
import { useProjectsStore, useSettingsStore } from "@/store/AppStoresProvider";
import { StarterField } from "./StarterField";

const formSchema = z.object({ name: projectNameSchema, convention: conventionSchema, paper: paperSchema });

interface NewProjectSheetProps {
  readonly onCreated: (projectId: string) => void;
  readonly onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: NewProjectSheetProps) {
  const addProject = useProjectsStore((state) => state.addProject);
  const defaultConvention = useSettingsStore((state) => state.defaultConvention);
  const defaultPaperSize = useSettingsStore((state) => state.defaultPaperSize);
  const [starter, setStarter] = useState<Starter>();
  const { control, handleSubmit, formState, getValues, resetField } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: "",
      convention: defaultConvention,
      paper: { paperSize: defaultPaperSize, orientation: "landscape" },
    },
  });
  const dismissSheet = useDiscardConfirmation(formState.dirtyFields.name === true, onClose);

  function selectStarter(nextStarter: Starter | undefined) {
    setStarter(nextStarter);
    const hasTypedName = formState.dirtyFields.name === true && getValues("name").trim() !== "";
    // As the default value, a suggested name is not dirty, so closing the sheet asks for no confirmation.
    if (!hasTypedName) resetField("name", { defaultValue: nextStarter?.name ?? "" });
  }

  const submitForm = handleSubmit(({ name, convention, paper }) =>
    addProject(
      (context) => {
        const fields = { name, convention, ...paper };
        return starter ? createStarterProject(starter, fields, context) : createProject(fields, context);
      },
      (project) => {
        onClose();
        onCreated(project.id);
      },
    ),
  );

  return (
    <ModalSheet
      title="New project"
      onDismiss={dismissSheet}
      action={<ActionButton label="Create project" isBusy={formState.isSubmitting} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="25-ton shop press"
        returnKeyType="done"
        autoFocus
      />
      <StarterField value={starter} onChange={selectStarter} />
      <FormField label="Convention">
        <Controller
          control={control}
          name="convention"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl label="Convention" options={CONVENTION_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </FormField>
      <Controller
        control={control}
        name="paper"
        render={({ field: { value, onChange } }) => <PaperField value={value} onChange={onChange} />}
      />
    </ModalSheet>
  );
}

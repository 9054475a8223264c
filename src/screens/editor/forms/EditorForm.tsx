import type { PropsWithChildren } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ModalSheet } from "@/components/ModalSheet";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";

interface EditorFormProps extends PropsWithChildren {
  readonly title: string;
  readonly submitLabel: string;
  readonly isDirty: boolean;
  readonly onSubmit: () => void;
  readonly onClose: () => void;
}

/** A form that asks before it discards what the user has typed. */
export function EditorForm({ title, submitLabel, isDirty, onSubmit, onClose, children }: EditorFormProps) {
  const dismissForm = useDiscardConfirmation(isDirty, onClose);
  return (
    <ModalSheet title={title} onDismiss={dismissForm} action={<ActionButton label={submitLabel} onPress={onSubmit} />}>
      {children}
    </ModalSheet>
  );
}

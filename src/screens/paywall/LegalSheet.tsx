import { ModalSheet } from "@/components/ModalSheet";
import type { LegalDocument } from "./legal-documents";
import { LegalText } from "./LegalText";

interface LegalSheetProps {
  readonly document: LegalDocument;
  readonly onDismiss: () => void;
}

export function LegalSheet({ document, onDismiss }: LegalSheetProps) {
  return (
    <ModalSheet title={document.title} onDismiss={onDismiss}>
      <LegalText document={document} />
    </ModalSheet>
  );
}

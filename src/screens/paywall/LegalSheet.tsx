import { View } from "react-native";
import { ModalSheet } from "@/components/ModalSheet";
import { Typography } from "@/components/Typography";
import type { LegalDocument } from "./legal-documents";

interface LegalSheetProps {
  readonly document: LegalDocument;
  readonly onDismiss: () => void;
}

export function LegalSheet({ document, onDismiss }: LegalSheetProps) {
  return (
    <ModalSheet title={document.title} onDismiss={onDismiss}>
      {document.sections.map(({ heading, text }) => (
        <View key={heading} className="gap-1">
          <Typography variant="bodyStrong" role="heading">
            {heading}
          </Typography>
          <Typography variant="detail" color="foregroundSecondary">
            {text}
          </Typography>
        </View>
      ))}
    </ModalSheet>
  );
}

import { View } from "react-native";
import { Typography } from "@/components/Typography";
import type { LegalDocument } from "./legal-documents";

export function LegalText({ document }: { readonly document: LegalDocument }) {
  return (
    <View className="gap-4">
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
    </View>
  );
}

import Constants from "expo-constants";
import { useRouter } from "expo-router";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FileText from "lucide-react-native/icons/file-text";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { View } from "react-native";
import { AppMark } from "@/components/AppMark";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";
import { PRIVACY_DOCUMENT, TERMS_DOCUMENT } from "@/screens/paywall/legal-documents";
import { LegalSheet } from "@/screens/paywall/LegalSheet";

const SECTIONS = [
  { icon: ShieldCheck, title: "Privacy", paragraphs: PRIVACY_DOCUMENT.sections.map((section) => section.text) },
  {
    icon: DatabaseBackup,
    title: "Keeping a copy",
    paragraphs: [
      "To back up a project or move it to another device, choose “Share project file” in its menu. Open that file later with “Import” on the Projects screen.",
    ],
  },
  {
    icon: Tag,
    title: "Port labels",
    paragraphs: [
      "Port labels follow common practice. The ANSI/JIC labels are North American shop wording, not a table from a standard, and neither set is certified against ISO 9461 or ANSI B93.9.",
      "Makers differ, so always go by the marking on the actual part.",
    ],
  },
];

export function AboutScreen() {
  const router = useRouter();
  const [areTermsVisible, setAreTermsVisible] = useState(false);
  return (
    <>
      <ScrollScreen title="About" parentHref="/settings" hasOverlay={areTermsVisible}>
        <View className="items-center gap-1">
          <AppMark size={72} />
          <Typography variant="title" className="mt-2">
            Portline
          </Typography>
          <Typography variant="detail" color="foregroundSecondary">
            Version {Constants.expoConfig?.version}
          </Typography>
        </View>
        <View className="gap-3">
          {SECTIONS.map(({ icon, title, paragraphs }) => (
            <Surface key={title} className="gap-3 p-4">
              <View className="flex-row items-center gap-3">
                <IconTile icon={icon} />
                <Typography variant="heading" role="heading">
                  {title}
                </Typography>
              </View>
              {paragraphs.map((paragraph) => (
                <Typography key={paragraph} variant="detail" color="foregroundSecondary">
                  {paragraph}
                </Typography>
              ))}
            </Surface>
          ))}
          <ListGroup>
            <ListRow icon={FileText} label={TERMS_DOCUMENT.title} onPress={() => setAreTermsVisible(true)} />
            <ListRow icon={ScrollText} label="Open-source licenses" onPress={() => router.navigate("/licenses")} />
          </ListGroup>
        </View>
      </ScrollScreen>
      {areTermsVisible && <LegalSheet document={TERMS_DOCUMENT} onDismiss={() => setAreTermsVisible(false)} />}
    </>
  );
}

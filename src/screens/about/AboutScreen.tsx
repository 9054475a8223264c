import Constants from "expo-constants";
import { useRouter } from "expo-router";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import { View } from "react-native";
import { AppMark } from "@/components/AppMark";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";

const SECTIONS = [
  {
    icon: ShieldCheck,
    title: "Privacy",
    paragraphs: [
      "Portline has no account, analytics or cloud sync, and collects no data. It stores your projects on this device and sends one out only when you share or export it.",
      "The App Store or Google Play handles your subscription. Portline never sees your payment details.",
    ],
  },
  {
    icon: DatabaseBackup,
    title: "Backups",
    paragraphs: [
      "On iPhone and iPad, your projects are included in your own iCloud or computer backup, if you make one.",
      "On Android, they are left out of Google's cloud backup, though a direct transfer to a new phone may carry them over.",
      "Deleting the app deletes its projects. To keep a copy, choose “Share project file” in the project's menu.",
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
  return (
    <ScrollScreen title="About" parentHref="/settings">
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
          <ListRow icon={ScrollText} label="Open-source licenses" onPress={() => router.navigate("/licenses")} />
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}

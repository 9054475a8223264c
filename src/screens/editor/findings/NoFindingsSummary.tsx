import Check from "lucide-react-native/icons/check";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { ScrollView, View } from "react-native";
import { MessageRow } from "@/components/MessageRow";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { FINDING_DETAILS } from "./finding-text";

const CHECKED_SUMMARY = {
  icon: ClipboardCheck,
  title: "No findings",
  message: "Pressures, flows, part sizes and load holding are not checked. Have the design reviewed before you build.",
  listTitle: "What was checked",
};
const EMPTY_PROJECT_SUMMARY = {
  icon: ClipboardList,
  title: "Nothing to check yet",
  message: "As you draw, missing reliefs, backward valves and open ports are listed here.",
  listTitle: "What will be checked",
};

export function NoFindingsSummary() {
  const hasSymbols = useEditorStore((state) => state.project.sheets.some((sheet) => sheet.symbols.length > 0));
  const { listTitle, ...content } = hasSymbols ? CHECKED_SUMMARY : EMPTY_PROJECT_SUMMARY;
  return (
    <ScrollView contentContainerClassName="gap-3 p-3">
      <MessageRow {...content} className="px-1" />
      <Surface className="gap-1.5 p-3.5">
        <Typography variant="label" role="heading">
          {listTitle}
        </Typography>
        {Object.values(FINDING_DETAILS).map(({ checkName }) => (
          <View key={checkName} className="flex-row gap-2">
            <View className="pt-0.5">
              <Check size={16} color={colors.accentForeground} />
            </View>
            <Typography variant="detail" color="foregroundSecondary" className="flex-1">
              {checkName}
            </Typography>
          </View>
        ))}
      </Surface>
    </ScrollView>
  );
}

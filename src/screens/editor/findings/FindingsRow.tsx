import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { formatFindingCount, getFindingsTone } from "./finding-text";
import { useFindings } from "./FindingsProvider";

/** The finding count as a row of a ListGroup. */
export function FindingsRow() {
  const findings = useFindings();
  const countText = formatFindingCount(findings);
  const content = findings?.length
    ? { accessory: <Pill label={countText} tone={getFindingsTone(findings)} /> }
    : { value: countText };
  return <ListRow icon={ClipboardList} label="Circuit check" {...content} />;
}

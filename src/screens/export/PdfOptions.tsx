import Printer from "lucide-react-native/icons/printer";
import Scaling from "lucide-react-native/icons/scaling";
import Table from "lucide-react-native/icons/table";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { getExportFileName } from "@/export/file-name";
import type { Project, Sheet } from "@/project/types";
import { buildScene } from "@/scene/build-scene";
import { ExportDetails } from "./ExportDetails";
import { LegibilityNotice } from "./LegibilityNotice";

interface PdfOptionsProps {
  readonly project: Project;
  /** The sheet that the preview shows. */
  readonly sheet: Sheet;
  readonly onChangePaper: () => void;
  readonly onPrint: () => void;
  readonly onSharePartsList: () => void;
}

export function PdfOptions({ project, sheet, onChangePaper, onPrint, onSharePartsList }: PdfOptionsProps) {
  const { scale } = buildScene(project, sheet.id);
  return (
    <>
      <LegibilityNotice project={project} />
      <ExportDetails project={project} fileName={getExportFileName(project, "pdf")} onChangePaper={onChangePaper}>
        <ListRow icon={Scaling} label="Print scale" value={`${Math.round(100 * scale)}%`} />
      </ExportDetails>
      <ListGroup>
        <ListRow icon={Printer} label="Print" onPress={onPrint} />
        <ListRow icon={Table} label="Share parts list" value="CSV" onPress={onSharePartsList} />
      </ListGroup>
    </>
  );
}

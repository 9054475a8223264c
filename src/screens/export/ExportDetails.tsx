import File from "lucide-react-native/icons/file";
import FileText from "lucide-react-native/icons/file-text";
import Ruler from "lucide-react-native/icons/ruler";
import type { PropsWithChildren } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { CONVENTION_NAMES, type Project } from "@/project/types";
import { FindingsRow } from "@/screens/editor/findings/FindingsRow";

interface ExportDetailsProps extends PropsWithChildren {
  readonly project: Project;
  readonly fileName: string;
  readonly onChangePaper: () => void;
}

/** The rows that both formats show. `children` are the rows of one format. */
export function ExportDetails({ project, fileName, onChangePaper, children }: ExportDetailsProps) {
  return (
    <ListGroup>
      <FindingsRow />
      <ListRow
        icon={File}
        label="Paper size"
        value={`${project.paperSize} ${project.orientation}`}
        onPress={onChangePaper}
      />
      {children}
      <ListRow icon={Ruler} label="Convention" value={CONVENTION_NAMES[project.convention]} />
      <ListRow icon={FileText} label="File" value={fileName} />
    </ListGroup>
  );
}

import Image from "lucide-react-native/icons/image";
import { FormField } from "@/components/FormField";
import { ListRow } from "@/components/ListRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { getPngSize, PNG_SCALES, type PngScale } from "@/export/png-size";
import type { Project, Sheet } from "@/project/types";
import { ExportDetails } from "./ExportDetails";
import { getPngFileName } from "./use-export-actions";

const SCALE_OPTIONS = PNG_SCALES.map((value) => ({ value, label: `${value}×` }));

interface PngOptionsProps {
  readonly project: Project;
  readonly sheet: Sheet;
  readonly scale: PngScale;
  readonly onChangeScale: (scale: PngScale) => void;
  readonly onChangePaper: () => void;
}

export function PngOptions({ project, sheet, scale, onChangeScale, onChangePaper }: PngOptionsProps) {
  const { width, height } = getPngSize(project, scale);
  return (
    <>
      <FormField label="Scale">
        <SegmentedControl label="Scale" options={SCALE_OPTIONS} value={scale} onChange={onChangeScale} />
      </FormField>
      <ExportDetails project={project} fileName={getPngFileName(project, sheet)} onChangePaper={onChangePaper}>
        <ListRow icon={Image} label="Image size" value={`${width} × ${height} px`} />
      </ExportDetails>
    </>
  );
}

import type { Paper } from "@/project/types";
import { FormField } from "./FormField";
import { ORIENTATION_OPTIONS, PAPER_SIZE_OPTIONS } from "./project-options";
import { SegmentedControl } from "./SegmentedControl";

interface PaperFieldProps {
  readonly value: Paper;
  readonly onChange: (paper: Paper) => void;
}

export function PaperField({ value: { paperSize, orientation }, onChange }: PaperFieldProps) {
  return (
    <FormField label="Paper size">
      <SegmentedControl
        label="Paper size"
        options={PAPER_SIZE_OPTIONS}
        value={paperSize}
        onChange={(value) => onChange({ paperSize: value, orientation })}
      />
      <SegmentedControl
        label="Orientation"
        options={ORIENTATION_OPTIONS}
        value={orientation}
        onChange={(value) => onChange({ paperSize, orientation: value })}
      />
    </FormField>
  );
}

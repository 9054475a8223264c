import { capitalize } from "es-toolkit";
import Svg, { Line } from "react-native-svg";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CONNECTION_STROKES } from "@/symbols/strokes";
import { LINE_TYPES, type LineType } from "@/symbols/types";
import { colors } from "@/theme/tokens";

/** Three dashes of a pilot line. */
const SAMPLE_WIDTH = 58;
const SAMPLE_HEIGHT = 10;
const SAMPLE_STROKE_SCALE = 1.5;

interface LineTypePickerProps {
  readonly value: LineType;
  readonly onChange: (lineType: LineType) => void;
}

export function LineTypePicker({ value, onChange }: LineTypePickerProps) {
  const options = LINE_TYPES.map((lineType) => ({
    value: lineType,
    label: capitalize(lineType),
    illustration: (
      <LineSample lineType={lineType} color={lineType === value ? colors.foreground : colors.foregroundSecondary} />
    ),
  }));
  return <SegmentedControl label="Line type" options={options} value={value} onChange={onChange} />;
}

function LineSample({ lineType, color }: { readonly lineType: LineType; readonly color: string }) {
  const { width, dashArray } = CONNECTION_STROKES[lineType];
  return (
    <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT} pointerEvents="none">
      <Line
        x2={SAMPLE_WIDTH}
        y1={SAMPLE_HEIGHT / 2}
        y2={SAMPLE_HEIGHT / 2}
        stroke={color}
        strokeWidth={width * SAMPLE_STROKE_SCALE}
        strokeDasharray={dashArray}
      />
    </Svg>
  );
}

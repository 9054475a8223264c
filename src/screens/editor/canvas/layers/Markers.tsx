import { Path } from "react-native-svg";
import { INVISIBLE_FILL } from "@/components/scene/invisible-fill";
import { getSelectionBox } from "@/editor/selection-geometry";
import { type Box, expandBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { formatBox, formatPolyline, roundLength } from "@/scene/path-data";
import { colors } from "@/theme/tokens";

// Sizes are in screen points. Dividing them by `zoom` converts them to sheet units.
const OUTLINE_WIDTH = 1.5;
const CORNER_RADIUS = 6;
const BEND_SIZE = 10;
const LINE_HIGHLIGHT_WIDTH = 12;

interface MarkerProps {
  readonly testID: string;
  readonly zoom: number;
}

function formatRoundedBox(box: Box, cornerRadius: number): string {
  const radius = roundLength(cornerRadius);
  const width = roundLength(box.width - 2 * radius);
  const height = roundLength(box.height - 2 * radius);
  const formatCorner = (signX: number, signY: number) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return [
    formatPolyline([{ x: box.x + radius, y: box.y }]),
    `h${width}${formatCorner(1, 1)}v${height}${formatCorner(-1, 1)}`,
    `h${-width}${formatCorner(-1, -1)}v${-height}${formatCorner(1, -1)}z`,
  ].join("");
}

const SHAPE_FILLS = {
  tinted: { fill: colors.accent, fillOpacity: 0.09 },
  hollow: { fill: colors.sheetBackground },
  solid: { fill: colors.accent },
};

interface AccentShapesProps extends MarkerProps {
  /** Path data of each shape. They are drawn as one element. */
  readonly shapes: readonly string[];
  readonly variant: keyof typeof SHAPE_FILLS;
}

export function AccentShapes({ testID, zoom, shapes, variant }: AccentShapesProps) {
  if (shapes.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={shapes.join("")}
      stroke={colors.accent}
      strokeWidth={OUTLINE_WIDTH / zoom}
      {...SHAPE_FILLS[variant]}
    />
  );
}

export function SelectionBoxes({ boxes, ...props }: MarkerProps & { readonly boxes: readonly Box[] }) {
  const shapes = boxes.map((box) => formatRoundedBox(getSelectionBox(box, props.zoom), CORNER_RADIUS / props.zoom));
  return <AccentShapes {...props} shapes={shapes} variant="tinted" />;
}

export function BendMarkers({
  bends,
  ...props
}: Omit<AccentShapesProps, "shapes"> & { readonly bends: readonly Point[] }) {
  const shapes = bends.map((bend) =>
    formatBox(expandBox({ ...bend, width: 0, height: 0 }, BEND_SIZE / 2 / props.zoom)),
  );
  return <AccentShapes {...props} shapes={shapes} />;
}

interface LineHighlightProps extends MarkerProps {
  readonly polylines: readonly (readonly Point[])[];
  readonly color: string;
  readonly opacity: number;
}

export function LineHighlight({ testID, zoom, polylines, color, opacity }: LineHighlightProps) {
  if (polylines.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={polylines.map(formatPolyline).join("")}
      {...INVISIBLE_FILL}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={LINE_HIGHLIGHT_WIDTH / Math.min(zoom, 1)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

import { useMemo } from "react";
import { G, Path } from "react-native-svg";
import { useStore } from "zustand";
import { SceneItems } from "@/components/camera/SceneItems";
import { SheetSvg } from "@/components/camera/SheetSvg";
import { DisplayListView } from "@/components/scene/DisplayListView";
import type { DragPreview } from "@/editor/drag-preview";
import type { RenderedView } from "@/editor/viewport";
import { getBoxFromCorners, getUnionBox, translateBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { Segment } from "@/geometry/polyline";
import { buildDisplayList } from "@/scene/display-list";
import { formatBox, formatCircle, formatPolyline } from "@/scene/path-data";
import type { SceneItem } from "@/scene/types";
import { colors } from "@/theme/tokens";
import type { DragStore } from "../drag-store";
import { AccentShapes, BendMarkers, SelectionBoxes } from "./Markers";

/** With the static layer at its own limit, the canvas stays within 500 SVG elements. */
const MAX_MOVED_ELEMENT_COUNT = 50;
/** In screen points. */
const GUIDE_DASH_LENGTH = 3;
const GUIDE_END_RADIUS = 3.5;

function AlignmentGuides({ guides, zoom }: { readonly guides: readonly Segment[]; readonly zoom: number }) {
  if (guides.length === 0) return null;
  const polylines = guides.map(({ start, end }) => [start, end]);
  const endShapes = polylines.flat().map((point) => formatCircle(point, GUIDE_END_RADIUS / zoom));
  return (
    <>
      <Path
        testID="canvas-guides"
        d={polylines.map(formatPolyline).join("")}
        stroke={colors.accent}
        strokeWidth={1 / zoom}
        strokeDasharray={[GUIDE_DASH_LENGTH / zoom, GUIDE_DASH_LENGTH / zoom]}
      />
      <AccentShapes testID="canvas-guide-ends" zoom={zoom} shapes={endShapes} variant="hollow" />
    </>
  );
}

function buildMovedArtwork(items: readonly SceneItem[], zoom: number) {
  const bounds = getUnionBox(items.map((item) => item.bounds));
  if (!bounds) return undefined;
  const displayList = buildDisplayList(items, { viewport: bounds, zoom, maxElementCount: MAX_MOVED_ELEMENT_COUNT });
  return { bounds, displayList };
}

interface DragFrameViewProps {
  readonly view: RenderedView;
  readonly preview: DragPreview;
  readonly offset: Point;
}

function DragFrameView({ view, preview: { movedItems, getFrame }, offset }: DragFrameViewProps) {
  const { zoom } = view.camera;
  const movedArtwork = useMemo(() => buildMovedArtwork(movedItems, zoom), [movedItems, zoom]);

  const { lineItems, highlights, guides, bends, marquee } = getFrame(offset);
  const marquees = marquee ? [marquee] : [];
  const contentBoxes = [
    ...(movedArtwork ? [translateBox(movedArtwork.bounds, offset)] : []),
    ...lineItems.map((item) => item.bounds),
    ...guides.map(({ start, end }) => getBoxFromCorners(start, end)),
    ...highlights,
    ...marquees,
  ];
  return (
    <SheetSvg testID="canvas-drag-layer" view={view} contentBoxes={contentBoxes}>
      <SelectionBoxes testID="canvas-drag-highlights" zoom={zoom} boxes={highlights} />
      <SceneItems items={lineItems} view={view} color={colors.accent} />
      {movedArtwork && (
        <G transform={`translate(${offset.x} ${offset.y})`}>
          <DisplayListView displayList={movedArtwork.displayList} />
        </G>
      )}
      <AlignmentGuides guides={guides} zoom={zoom} />
      <BendMarkers testID="canvas-dragged-bends" zoom={zoom} bends={bends} variant="solid" />
      <AccentShapes testID="canvas-marquee" zoom={zoom} shapes={marquees.map(formatBox)} variant="tinted" />
    </SheetSvg>
  );
}

/** The only layer that renders on each step of a drag. */
export function DragLayer({ view, dragStore }: { readonly view: RenderedView; readonly dragStore: DragStore }) {
  const preview = useStore(dragStore, (state) => state.preview);
  const offset = useStore(dragStore, (state) => state.drag?.offset);
  return preview && offset && <DragFrameView view={view} preview={preview} offset={offset} />;
}

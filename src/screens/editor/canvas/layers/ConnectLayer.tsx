import { clamp } from "es-toolkit";
import { Circle } from "react-native-svg";
import { SceneItems } from "@/components/camera/SceneItems";
import { SheetSvg } from "@/components/camera/SheetSvg";
import { getDraftRoute } from "@/editor/draft-route";
import { getRenderBounds, type RenderedView } from "@/editor/viewport";
import { containsPoint } from "@/geometry/box";
import { getPolylineBounds } from "@/geometry/polyline";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { buildPolylineItem } from "@/scene/line-items";
import { formatCircle } from "@/scene/path-data";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { getActiveScene } from "../canvas-dependencies";
import { useInteractionStore } from "../InteractionStoreProvider";
import { AccentShapes, BendMarkers } from "./Markers";

/** In sheet units. Markers shrink with the zoom, so that those of adjacent ports stay apart. */
const PORT_RADIUS = 6;
/** In screen points. */
const MIN_PORT_RADIUS = 1.5;
const MAX_PORT_RADIUS = 5.5;
const START_PORT_RADIUS = 7;
const START_PORT_HALO_RADIUS = 15;

interface ConnectLayerProps {
  readonly view: RenderedView;
}

function PortMarkers({ view }: ConnectLayerProps) {
  const symbols = useEditorStore((state) => getActiveSheet(state).symbols);
  const renderBounds = getRenderBounds(view);
  const ports = symbols
    .flatMap((symbol) => getSymbolGeometry(symbol).ports)
    .filter((port) => containsPoint(renderBounds, port));
  if (ports.length === 0) return null;

  const { zoom } = view.camera;
  const radius = clamp(PORT_RADIUS * zoom, MIN_PORT_RADIUS, MAX_PORT_RADIUS) / zoom;
  const shapes = ports.map((port) => formatCircle(port, radius));
  return (
    <SheetSvg testID="canvas-port-layer" view={view} contentBoxes={[getPolylineBounds(ports)]}>
      <AccentShapes testID="canvas-port-markers" zoom={zoom} shapes={shapes} variant="hollow" />
    </SheetSvg>
  );
}

function PendingLine({ view }: ConnectLayerProps) {
  const sheet = useEditorStore(getActiveSheet);
  const { scale } = useEditorStore(getActiveScene);
  const connectState = useInteractionStore((state) => state.connectState);
  const lineType = useInteractionStore((state) => state.lineType);
  if (connectState.kind === "idle") return null;
  const points = getDraftRoute(sheet, connectState.fromPort, connectState.bends);
  const [start] = points;
  if (!start) return null;

  const { zoom } = view.camera;
  const lineItem = buildPolylineItem({ lineType, points }, scale);
  return (
    <SheetSvg testID="canvas-pending-line" view={view} contentBoxes={[lineItem.bounds]}>
      <SceneItems items={[lineItem]} view={view} color={colors.accent} />
      <Circle cx={start.x} cy={start.y} r={START_PORT_HALO_RADIUS / zoom} fill={colors.accent} fillOpacity={0.2} />
      <Circle cx={start.x} cy={start.y} r={START_PORT_RADIUS / zoom} fill={colors.accent} />
      <BendMarkers testID="canvas-pending-bends" zoom={zoom} bends={connectState.bends} variant="solid" />
    </SheetSvg>
  );
}

export function ConnectLayer({ view }: ConnectLayerProps) {
  return (
    <>
      <PortMarkers view={view} />
      <PendingLine view={view} />
    </>
  );
}

import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";
import { SheetSvg } from "@/components/camera/SheetSvg";
import { toScreenPoint } from "@/editor/camera";
import { getConnectionPolyline } from "@/editor/hit-test";
import { getSelectedConnection, getSelectedSymbols } from "@/editor/selection";
import { getLabeledBounds, getRotateHandle } from "@/editor/selection-geometry";
import { getVisibleBounds, type RenderedView } from "@/editor/viewport";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import type { Connection } from "@/project/types";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { getActiveScene } from "../canvas-dependencies";
import { useInteractionStore } from "../InteractionStoreProvider";
import { BendMarkers, LineHighlight, SelectionBoxes } from "./Markers";

const HANDLE_SIZE = 30;

/** The canvas's hit test gives the handle its 44-point target. `center` is in screen points. */
function RotateHandle({ center }: { readonly center: Point }) {
  const left = center.x - HANDLE_SIZE / 2;
  const top = center.y - HANDLE_SIZE / 2;
  return (
    <View
      testID="canvas-rotate-handle"
      className="absolute items-center justify-center rounded-full bg-accent"
      style={{ left, top, width: HANDLE_SIZE, height: HANDLE_SIZE }}
    >
      <RotateCw size={17} strokeWidth={2.25} color={colors.foreground} />
    </View>
  );
}

interface SelectedConnectionProps {
  readonly view: RenderedView;
  readonly connection: Connection;
  readonly bendIndex?: number;
}

function SelectedConnection({ view, connection, bendIndex }: SelectedConnectionProps) {
  const { zoom } = view.camera;
  const { bends } = connection;
  const polyline = getConnectionPolyline(connection);
  const selectedBends = bends.filter((_bend, index) => index === bendIndex);
  return (
    <SheetSvg testID="canvas-selection-layer" view={view} contentBoxes={[getPolylineBounds([...polyline, ...bends])]}>
      <LineHighlight
        testID="canvas-selected-line"
        zoom={zoom}
        polylines={[polyline]}
        color={colors.accent}
        opacity={0.28}
      />
      <BendMarkers testID="canvas-bends" zoom={zoom} bends={bends} variant="hollow" />
      <BendMarkers testID="canvas-selected-bend" zoom={zoom} bends={selectedBends} variant="solid" />
    </SheetSvg>
  );
}

export function SelectionLayer({ view }: { readonly view: RenderedView }) {
  const sheet = useEditorStore(getActiveSheet);
  const scene = useEditorStore(getActiveScene);
  const interaction = useInteractionStore((state) => state);
  const { selection } = interaction;
  const { camera } = view;

  if (selection.kind === "none") return null;
  if (selection.kind === "connection") {
    const connection = getSelectedConnection(sheet, selection);
    return connection && <SelectedConnection view={view} connection={connection} bendIndex={selection.bendIndex} />;
  }

  const boxes = getLabeledBounds(scene, getSelectedSymbols(sheet, selection));
  const visibleBounds = getVisibleBounds(view);
  const rotateHandle = getRotateHandle({ sheet, scene, interaction, zoom: camera.zoom, visibleBounds });
  return (
    <>
      <SheetSvg testID="canvas-selection-layer" view={view} contentBoxes={boxes}>
        <SelectionBoxes testID="canvas-selected-symbols" zoom={camera.zoom} boxes={boxes} />
      </SheetSvg>
      {rotateHandle && <RotateHandle center={toScreenPoint(camera, rotateHandle.center)} />}
    </>
  );
}

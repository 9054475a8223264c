import type { CameraStore } from "@/components/camera/camera-store";
import { toScreenBox } from "@/editor/camera";
import { getRevealCamera, getWorkingCamera } from "@/editor/camera-framing";
import { applyConnectEvent, type ConnectEvent, type ConnectionRequest } from "@/editor/connect-state";
import { addMarqueeSymbols, type Drag, getDraggedBends, getDraggedLabelOffset } from "@/editor/drag-state";
import { getSelectedSymbolIds, selectSymbols } from "@/editor/selection";
import { getVisibleArea } from "@/editor/viewport";
import { containsBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { addConnection, setBends } from "@/project/commands/connections";
import { moveSymbols } from "@/project/commands/move-symbols";
import { placeSymbol } from "@/project/commands/place-symbol";
import { rotateSymbol, setLabelOffset } from "@/project/commands/symbol-properties";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { connectToLine } from "@/routing/tee";
import { EDIT_ERROR_MESSAGES } from "@/store/edit-error-messages";
import { getActiveSheet } from "@/store/editor-store";
import type { CanvasDependencies } from "./canvas-dependencies";

export type CanvasEdits = ReturnType<typeof createCanvasEdits>;

/** The edits that a touch can make, each with its selection, camera and haptic feedback. */
export function createCanvasEdits(dependencies: CanvasDependencies, cameraStore: CameraStore) {
  const { editor, interaction, entitlement, notifications, settings, playHaptic } = dependencies;
  const { applyEdit } = editor.getState();
  const { setSelection, setConnectState, cancelConnection } = interaction.getState();
  const getSheet = () => getActiveSheet(editor.getState());

  /** Call it before the edit. A drop that puts a port on another port adds a connection. */
  function createDropFeedback() {
    const previousConnectionCount = getSheet().connections.length;
    return (symbolIds: readonly string[]) => {
      setSelection(selectSymbols(symbolIds));
      playHaptic(getSheet().connections.length > previousConnectionCount ? "connect" : "snap");
    };
  }

  function applyPlacement(defKey: string, position: Point) {
    const showDropFeedback = createDropFeedback();
    const { bounds } = getSymbolGeometry({ defKey, ...position, rotation: 0 });
    applyEdit(
      "place",
      (project, context) => placeSymbol(project, { ...context, defKey, position }),
      ({ symbolId }) => {
        showDropFeedback([symbolId]);
        settings.getState().recordRecentSymbol(defKey);
        cameraStore.getState().animateCamera(({ camera, viewport }) => {
          if (getSheet().symbols.length === 1) return getWorkingCamera(camera, bounds, viewport);
          const isVisible = containsBox(getVisibleArea(viewport), toScreenBox(camera, bounds));
          return isVisible ? camera : getRevealCamera(camera, bounds, viewport);
        });
      },
    );
  }

  function applyDrag(drag: Drag) {
    const { target, offset } = drag;
    switch (target.kind) {
      case "newSymbol":
        applyPlacement(target.defKey, offset);
        break;
      case "symbols": {
        const { symbolIds } = target;
        const showDropFeedback = createDropFeedback();
        applyEdit(
          "move",
          (project, context) => moveSymbols(project, { ...context, symbolIds, offset }),
          () => showDropFeedback(symbolIds),
        );
        break;
      }
      case "label": {
        const parameters = { symbolId: target.symbol.id, labelOffset: getDraggedLabelOffset(target, offset) };
        applyEdit("moveLabel", (project, context) => setLabelOffset(project, { ...context, ...parameters }));
        break;
      }
      case "bend": {
        // A line that is released where it was grabbed gains no bend.
        if (offset.x === 0 && offset.y === 0) break;
        const connectionId = target.connection.id;
        const bends = getDraggedBends(target, offset);
        applyEdit(
          "editBends",
          (project, context) => setBends(project, { ...context, connectionId, bends }),
          () => setSelection({ kind: "connection", connectionId, bendIndex: target.bendIndex }),
        );
        break;
      }
      case "marquee": {
        const selectedIds = getSelectedSymbolIds(interaction.getState().selection);
        setSelection(selectSymbols(addMarqueeSymbols(getSheet(), drag, selectedIds)));
      }
    }
  }

  function applyRotation(symbolId: string) {
    applyEdit(
      "rotate",
      (project, context) => rotateSymbol(project, { ...context, symbolId }),
      () => playHaptic("rotate"),
    );
  }

  function applyConnectionRequest({ fromPort, bends, target }: ConnectionRequest) {
    const { lineType } = interaction.getState();
    applyEdit(
      "connect",
      (project, { sheetId, createId }) => {
        const parameters = { sheetId, connectionId: createId(), fromPort, lineType, bends };
        return target.kind === "portTap"
          ? addConnection(project, { ...parameters, toPort: target.port })
          : connectToLine(project, { ...parameters, targetConnectionId: target.connectionId, point: target.point });
      },
      () => {
        cancelConnection();
        playHaptic("connect");
      },
    );
  }

  function dispatchConnectEvent(event: ConnectEvent) {
    if (!entitlement.getState().requireAccess()) {
      cancelConnection();
      return;
    }
    const { state, request, errorCode } = applyConnectEvent(interaction.getState().connectState, event);
    if (request) {
      applyConnectionRequest(request);
    } else if (errorCode) {
      notifications.getState().showToast({ message: EDIT_ERROR_MESSAGES[errorCode], tone: "warning" });
    } else {
      setConnectState(state);
      playHaptic("snap");
    }
  }

  return { applyPlacement, applyDrag, applyRotation, dispatchConnectEvent };
}

import { buildScene } from "@/scene/build-scene";
import type { Scene } from "@/scene/types";
import type { DeviceServices } from "@/services/device-services";
import type { AppStores } from "@/store/app-stores";
import type { EditorState, EditorStore } from "@/store/editor-store";
import type { InteractionStore } from "./interaction-store";

/** The stores and services that the canvas's controllers use. */
export interface CanvasDependencies extends AppStores, Pick<DeviceServices, "playHaptic"> {
  readonly editor: EditorStore;
  readonly interaction: InteractionStore;
}

export function getActiveScene({ project, activeSheetId }: EditorState): Scene {
  return buildScene(project, activeSheetId);
}

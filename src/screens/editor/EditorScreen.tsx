import { InteractionStoreProvider } from "./canvas/InteractionStoreProvider";
import { EditorLayout } from "./EditorLayout";
import { ModeBackHandler } from "./ModeBackHandler";
import { OverlayHost } from "./OverlayHost";
import { WorkspaceProvider } from "./WorkspaceProvider";

export function EditorScreen() {
  return (
    <InteractionStoreProvider>
      <WorkspaceProvider>
        <EditorLayout />
        <ModeBackHandler />
        <OverlayHost />
      </WorkspaceProvider>
    </InteractionStoreProvider>
  );
}

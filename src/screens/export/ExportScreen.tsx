import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { ScreenFrame } from "@/components/ScreenFrame";
import { TitleBar } from "@/components/TitleBar";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { ExportForm } from "./ExportForm";

export function ExportScreen() {
  const projectId = useEditorStore((state) => state.project.id);
  const hasAccess = useEntitlementStore((state) => state.hasAccess);
  const requireAccess = useEntitlementStore((state) => state.requireAccess);

  // A link can open this route without passing the Editor's access check.
  useEffect(() => {
    requireAccess();
  }, [requireAccess]);

  const titleBar = <TitleBar title="Export" parentHref={{ pathname: "/project/[projectId]", params: { projectId } }} />;
  if (hasAccess) return <ExportForm titleBar={titleBar} />;

  return (
    <ScreenFrame>
      {titleBar}
      <MessageView icon={Lock} title="Export needs a subscription" message="You can still open and view your projects.">
        <ActionButton label="See subscription" onPress={() => requireAccess()} />
      </MessageView>
    </ScreenFrame>
  );
}

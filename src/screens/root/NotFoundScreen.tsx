import { useRouter } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { ScreenFrame } from "@/components/ScreenFrame";

export function NotFoundScreen() {
  const router = useRouter();
  return (
    <ScreenFrame>
      <MessageView icon={Unlink} title="Page not found" message="This link doesn't lead anywhere in Portline.">
        <ActionButton label="Back to projects" onPress={() => router.dismissTo("/")} />
      </MessageView>
    </ScreenFrame>
  );
}

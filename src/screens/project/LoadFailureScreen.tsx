import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import type { LoadFailure, LoadOptions } from "@/persistence/project-repository";
import { LOAD_FAILURE_MESSAGES } from "@/store/storage-messages";
import { LOAD_FAILURE_STYLES } from "./load-failure-styles";

interface LoadFailureScreenProps {
  readonly failure: LoadFailure;
  readonly onRetry: (options?: LoadOptions) => void;
}

export function LoadFailureScreen({ failure, onRetry }: LoadFailureScreenProps) {
  const navigateBack = useNavigateBack();
  const canRetry = failure.status === "readFailed";
  return (
    <ScreenFrame>
      <MessageView {...LOAD_FAILURE_MESSAGES[failure.status]} {...LOAD_FAILURE_STYLES[failure.status]}>
        {canRetry && <ActionButton label="Try again" onPress={onRetry} />}
        {canRetry && failure.hasReadableSave && (
          <ActionButton
            label="Open last good save"
            variant="secondary"
            onPress={() => onRetry({ ignoreReadErrors: true })}
          />
        )}
        <ActionButton label="Back to projects" variant={canRetry ? "text" : "primary"} onPress={navigateBack} />
      </MessageView>
    </ScreenFrame>
  );
}

import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "./ModalLayer";

interface ModalDialogProps extends PropsWithChildren {
  readonly label: string;
  readonly onDismiss: () => void;
}

/** A centered modal card. It is open while it is mounted. Forms use ModalSheet, which stays above the keyboard. */
export function ModalDialog({ label, onDismiss, children }: ModalDialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer onDismiss={onDismiss} className="justify-center px-5 py-3">
      <View
        role="alertdialog"
        aria-label={label}
        className="w-full max-w-[400px] shrink overflow-hidden rounded-sheet border border-outline bg-cardBackground"
        style={{ marginBottom: insets.bottom }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 p-5"
        >
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

import { createStore, type StoreApi } from "zustand/vanilla";

export type NotificationTone = "info" | "success" | "warning" | "error";

export interface Toast {
  readonly message: string;
  readonly tone: NotificationTone;
}

export interface DialogAction {
  readonly label: string;
  readonly variant?: "primary" | "secondary" | "destructive";
  /** Runs after the dialog closes. */
  readonly onPress?: () => void;
}

export interface DialogRequest {
  readonly title: string;
  readonly message: string;
  readonly tone?: NotificationTone;
  /** Stacked from top to bottom. Dismissing the dialog runs none of them. */
  readonly actions: readonly DialogAction[];
}

export interface NotificationState {
  readonly toast?: Toast;
  readonly dialog?: DialogRequest;
  /** Replaces the visible toast. */
  readonly showToast: (toast: Toast) => void;
  readonly dismissToast: () => void;
  readonly showDialog: (dialog: DialogRequest) => void;
  readonly dismissDialog: () => void;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(): NotificationStore {
  return createStore<NotificationState>()((set) => ({
    // The copy has a new identity, which restarts the timeout when the same toast is shown again.
    showToast: (toast) => set({ toast: { ...toast } }),
    dismissToast: () => set({ toast: undefined }),
    showDialog: (dialog) => set({ dialog }),
    dismissDialog: () => set({ dialog: undefined }),
  }));
}

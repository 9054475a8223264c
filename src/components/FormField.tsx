import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useLiveAnnouncement } from "@/hooks/use-live-announcement";
import { Typography } from "./Typography";

interface FormFieldProps extends PropsWithChildren {
  readonly label: string;
  readonly errorMessage?: string;
  readonly className?: string;
}

/** A control with its label above and its validation message below. */
export function FormField({ label, errorMessage, className = "", children }: FormFieldProps) {
  useLiveAnnouncement(errorMessage);
  return (
    <View className={`gap-2 ${className}`}>
      <Typography variant="label" color="foregroundSecondary">
        {label}
      </Typography>
      {children}
      {errorMessage !== undefined && (
        <Typography variant="detail" color="statusError" role="alert" aria-live="polite">
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}

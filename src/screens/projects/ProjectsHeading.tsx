import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Typography } from "@/components/Typography";

/** `children` are controls beside the title. */
export function ProjectsHeading({ children }: PropsWithChildren) {
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Typography variant="display" role="heading">
        Projects
      </Typography>
      {children}
    </View>
  );
}

import { useFocusEffect } from "expo-router";
import { type PropsWithChildren, useCallback, useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { ScreenFrame } from "@/components/ScreenFrame";
import { Typography } from "@/components/Typography";
import type { LoadResult } from "@/persistence/project-repository";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { EditorStoreProvider } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { LoadFailureScreen } from "./LoadFailureScreen";

/** Provides the editor store of `projectId` to `children`, and saves when the user leaves. */
export function ProjectLoader({ projectId, children }: PropsWithChildren<{ readonly projectId: string }>) {
  const loadProject = useProjectsStore((state) => state.loadProject);
  const flushSaves = useProjectsStore((state) => state.flushSaves);
  const [result, setResult] = useState<LoadResult>();

  useEffect(() => {
    // Loading is synchronous. The timeout lets the loading state and the screen transition appear first.
    const timeoutId = setTimeout(() => setResult(loadProject(projectId)));
    return () => clearTimeout(timeoutId);
  }, [loadProject, projectId]);

  useFocusEffect(useCallback(() => flushSaves, [flushSaves]));

  if (!result) return <LoadingScreen />;
  if (result.status !== "loaded") {
    return <LoadFailureScreen failure={result} onRetry={(options) => setResult(loadProject(projectId, options))} />;
  }
  return <EditorStoreProvider project={result.project}>{children}</EditorStoreProvider>;
}

function LoadingScreen() {
  return (
    <ScreenFrame>
      <View accessible aria-busy className="flex-1 items-center justify-center gap-3">
        <ActivityIndicator size="large" color={colors.accentForeground} />
        <Typography color="foregroundSecondary">Opening project…</Typography>
      </View>
    </ScreenFrame>
  );
}

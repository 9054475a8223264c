import { useFocusEffect } from "expo-router";
import { type PropsWithChildren, useCallback, useEffect, useState } from "react";
import type { LoadResult } from "@/persistence/project-repository";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { EditorStoreProvider } from "@/store/EditorStoreProvider";
import { LoadFailureScreen } from "./LoadFailureScreen";
import { LoadingScreen } from "./LoadingScreen";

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

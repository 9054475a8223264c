import { createContext, type PropsWithChildren, useEffect, useState } from "react";
import type { Finding } from "@/checks/finding";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import { createCheckScheduler } from "./check-scheduler";

interface CheckResult {
  readonly findings?: readonly Finding[];
}

const FindingsContext = createContext<CheckResult | undefined>(undefined);

/** Checks the open project in the background, after it opens and after each edit. */
export function FindingsProvider({ children }: PropsWithChildren) {
  const editorStore = useEditorStoreApi();
  const [result, setResult] = useState<CheckResult>({});

  useEffect(() => {
    const { scheduleCheck, cancelCheck } = createCheckScheduler((findings) => setResult({ findings }));
    scheduleCheck(editorStore.getState().project);
    const unsubscribe = editorStore.subscribe(({ project }, previousState) => {
      if (project !== previousState.project) scheduleCheck(project);
    });
    return () => {
      unsubscribe();
      cancelCheck();
    };
  }, [editorStore]);

  return <FindingsContext value={result}>{children}</FindingsContext>;
}

/** Returns the result of the latest completed check, which lags an edit, or undefined before the first. */
export function useFindings(): readonly Finding[] | undefined {
  return useRequiredContext(FindingsContext, "FindingsProvider").findings;
}

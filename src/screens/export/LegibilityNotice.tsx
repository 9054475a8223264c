import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState } from "react";
import { Notice } from "@/components/Notice";
import { hasIllegibleText, MIN_LEGIBLE_PRINT_SIZE } from "@/export/legibility";
import type { Project } from "@/project/types";
import { buildScene } from "@/scene/build-scene";

const MAX_LISTED_SHEET_COUNT = 5;
/** Lets touches and the preview run between two sheets. */
const SHEET_INTERVAL = 16;

/** Builds one scene per timer tick, because 50 large sheets take seconds. */
function useIllegibleSheetNumbers(project: Project): readonly number[] {
  const [result, setResult] = useState<{ project: Project; sheetNumbers: readonly number[] }>();

  useEffect(() => {
    const sheetNumbers: number[] = [];
    let timeoutId = setTimeout(() => checkSheet(0), 0);

    function checkSheet(index: number) {
      const sheet = project.sheets[index];
      if (!sheet) return;
      if (hasIllegibleText(buildScene(project, sheet.id))) {
        sheetNumbers.push(index + 1);
        setResult({ project, sheetNumbers: [...sheetNumbers] });
      }
      timeoutId = setTimeout(() => checkSheet(index + 1), SHEET_INTERVAL);
    }

    return () => clearTimeout(timeoutId);
  }, [project]);

  return result?.project === project ? result.sheetNumbers : [];
}

function formatSheetNumbers(sheetNumbers: readonly number[]): string {
  if (sheetNumbers.length > MAX_LISTED_SHEET_COUNT) return `${sheetNumbers.length} sheets`;
  if (sheetNumbers.length === 1) return `sheet ${sheetNumbers[0]}`;
  return `sheets ${sheetNumbers.slice(0, -1).join(", ")} and ${sheetNumbers.at(-1)}`;
}

export function LegibilityNotice({ project }: { readonly project: Project }) {
  const sheetNumbers = useIllegibleSheetNumbers(project);
  if (sheetNumbers.length === 0) return null;

  const message = `Some text on ${formatSheetNumbers(sheetNumbers)} will print smaller than ${MIN_LEGIBLE_PRINT_SIZE} pt. Try another paper size, or move part of the circuit to another sheet.`;
  return <Notice icon={TriangleAlert} tone="warning" message={message} />;
}

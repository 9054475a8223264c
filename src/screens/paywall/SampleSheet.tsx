import { useState } from "react";
import { View } from "react-native";
import { SceneView } from "@/components/scene/SceneView";
import type { NewProjectFields } from "@/project/create-project";
import { buildScene } from "@/scene/build-scene";
import { useServices } from "@/services/services";
import { SHOP_PRESS } from "@/starters/circuits/shop-press";
import { createStarterProject } from "@/starters/create-starter-project";

const PROJECT_FIELDS: NewProjectFields = {
  name: SHOP_PRESS.name,
  convention: "ISO",
  paperSize: "A4",
  orientation: "landscape",
};

/** A starter circuit as it prints. */
export function SampleSheet({ width }: { readonly width: number }) {
  const { createId } = useServices();
  const [scene] = useState(() => {
    const project = createStarterProject(SHOP_PRESS, PROJECT_FIELDS, { createId, timestamp: new Date().toISOString() });
    const [sheet] = project.sheets;
    return sheet && buildScene(project, sheet.id);
  });
  if (!scene) return null;

  const height = Math.round((width * scene.page.height) / scene.page.width);
  return (
    <View aria-hidden className="overflow-hidden rounded-field bg-sheetBackground">
      <SceneView scene={scene} viewBox={scene.page} width={width} height={height} detail="preview" />
    </View>
  );
}

import { range } from "es-toolkit";
import { View } from "react-native";
import { Surface } from "@/components/Surface";
import { ThumbnailFrame } from "./ThumbnailFrame";
import { useCardLayout } from "./use-card-layout";

export function ProjectListSkeleton({ rowCount }: { readonly rowCount: number }) {
  const { columnCount, isStacked, thumbnailScale } = useCardLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading projects" className="gap-3">
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3" style={{ opacity: 1 - rowIndex / rowCount }}>
          {range(columnCount).map((columnIndex) => (
            <Surface
              key={columnIndex}
              className={`flex-1 gap-3 p-3 ${isStacked ? "flex-col" : "flex-row items-center"}`}
            >
              <ThumbnailFrame scale={thumbnailScale} className="bg-inputBackground" />
              <View className="grow gap-2.5">
                <View className="h-4 w-4/5 rounded-full bg-outline" />
                <View className="h-3 w-3/5 rounded-full bg-inputBackground" />
                <View className="h-3 w-2/5 rounded-full bg-inputBackground" />
              </View>
            </Surface>
          ))}
        </View>
      ))}
    </View>
  );
}

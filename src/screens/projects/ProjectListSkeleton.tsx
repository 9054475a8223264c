import { range } from "es-toolkit";
import { View } from "react-native";
import { Surface } from "@/components/Surface";
import { THUMBNAIL_SIZE } from "@/persistence/thumbnail";
import { useColumnCount } from "./use-column-count";

export function ProjectListSkeleton({ rowCount }: { readonly rowCount: number }) {
  const columnCount = useColumnCount();
  return (
    <View accessible role="progressbar" aria-label="Loading projects" className="gap-3">
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3" style={{ opacity: 1 - rowIndex / rowCount }}>
          {range(columnCount).map((columnIndex) => (
            <Surface key={columnIndex} className="flex-1 flex-row items-center gap-3 p-3">
              <View className="rounded-field bg-inputBackground" style={THUMBNAIL_SIZE} />
              <View className="flex-1 gap-2.5">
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

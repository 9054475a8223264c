import { View, type ViewProps } from "react-native";
import { THUMBNAIL_SIZE } from "@/persistence/thumbnail";

export function getThumbnailSize(scale: number) {
  return { width: Math.round(THUMBNAIL_SIZE.width * scale), height: Math.round(THUMBNAIL_SIZE.height * scale) };
}

/** In a column it stretches to the parent's width. */
export function ThumbnailFrame({ scale, className = "", ...viewProps }: ViewProps & { readonly scale: number }) {
  const { width, height } = getThumbnailSize(scale);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-field ${className}`}
      style={{ minWidth: width, height }}
      {...viewProps}
    />
  );
}

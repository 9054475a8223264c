import History from "lucide-react-native/icons/history";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import { IconTile } from "@/components/IconTile";
import { Typography } from "@/components/Typography";
import { hasQuery } from "./palette-contents";

const NO_RESULTS = {
  icon: SearchX,
  title: "No symbols found",
  message: "Try fewer words, or a shop name such as “ram” or “PO check”.",
};
const NO_RECENT_SYMBOLS = {
  icon: History,
  title: "No recent symbols",
  message: "The symbols that you place are kept here for next time.",
};

/** It stays at the top of its parent, where the keyboard cannot cover it. */
export function EmptyPaletteMessage({ query }: { readonly query?: string }) {
  const { icon, title, message } = hasQuery({ query }) ? NO_RESULTS : NO_RECENT_SYMBOLS;
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-3 p-4">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="detail" color="foregroundSecondary">
          {message}
        </Typography>
      </View>
    </View>
  );
}

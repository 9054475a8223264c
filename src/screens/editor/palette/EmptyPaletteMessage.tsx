import History from "lucide-react-native/icons/history";
import SearchX from "lucide-react-native/icons/search-x";
import { MessageRow } from "@/components/MessageRow";
import { hasQuery } from "./palette-contents";

const NO_RESULTS = {
  icon: SearchX,
  title: "No symbols found",
  message: "Try a shop name such as “ram” or “PO check”. For lines and tees, use Connect.",
};
const NO_RECENT_SYMBOLS = {
  icon: History,
  title: "No recent symbols",
  message: "The symbols that you place are kept here.",
};

/** It stays at the top of its parent, where the keyboard cannot cover it. */
export function EmptyPaletteMessage({ query }: { readonly query?: string }) {
  const content = hasQuery({ query }) ? NO_RESULTS : NO_RECENT_SYMBOLS;
  return <MessageRow {...content} aria-live="polite" className="p-4" />;
}

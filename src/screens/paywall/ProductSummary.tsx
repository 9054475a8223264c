import List from "lucide-react-native/icons/list";
import Printer from "lucide-react-native/icons/printer";
import Shapes from "lucide-react-native/icons/shapes";
import { View } from "react-native";
import { IconTile } from "@/components/IconTile";
import { SymbolPreview } from "@/components/scene/SymbolPreview";
import { Typography } from "@/components/Typography";
import { colors } from "@/theme/tokens";

const SYMBOL_KEY = "valve-4-3-tandem-solenoid-centered";
const SYMBOL_SIZE = { width: 260, height: 116, maxZoom: 1.4 };

const FEATURES = [
  { Icon: Shapes, title: "ISO 1219 and ANSI/JIC symbols", detail: "Switch convention with one tap" },
  { Icon: List, title: "Automatic tags and legend", detail: "Always in step with the drawing" },
  { Icon: Printer, title: "Print-ready PDF", detail: "A title block on every sheet" },
];

interface ProductSummaryProps {
  readonly isSymbolVisible: boolean;
  /** Uses a smaller heading and one line per feature. */
  readonly isCompact: boolean;
}

export function ProductSummary({ isSymbolVisible, isCompact }: ProductSummaryProps) {
  const headingVariant = isCompact ? "title" : "display";
  return (
    <View className={isCompact ? "gap-3" : "gap-4"}>
      {isSymbolVisible && (
        <View aria-hidden className="items-center pt-3">
          <SymbolPreview defKey={SYMBOL_KEY} {...SYMBOL_SIZE} color={colors.accentForeground} />
        </View>
      )}
      {/* Without the symbol, the heading shares its row with the Close button. */}
      <Typography
        variant={isSymbolVisible ? headingVariant : "heading"}
        role="heading"
        className={isSymbolVisible ? "pr-0" : "pr-12"}
      >
        Shop-ready schematics, from{"\u00A0"}your{"\u00A0"}pocket
      </Typography>
      <View className={isCompact ? "gap-2" : "gap-3"}>
        {FEATURES.map(({ Icon, title, detail }) => (
          <View key={title} accessible className="flex-row items-center gap-3">
            {isCompact ? <Icon size={18} color={colors.accentForeground} /> : <IconTile icon={Icon} />}
            <View className="flex-1">
              <Typography variant={isCompact ? "detail" : "bodyStrong"}>{title}</Typography>
              {!isCompact && (
                <Typography variant="detail" color="foregroundSecondary">
                  {detail}
                </Typography>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

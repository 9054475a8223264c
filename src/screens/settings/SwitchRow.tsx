import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { ListRow } from "@/components/ListRow";
import { motionDuration } from "@/theme/tokens";

const THUMB_TRAVEL_DISTANCE = 20;

interface SwitchRowProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly description: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than 44 points. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DISTANCE : 0, { duration: motionDuration }) }],
  }));
  const indicator = (
    <View className={`w-[50px] flex-row rounded-full p-0.5 ${isOn ? "bg-accent" : "bg-outlineStrong"}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-foreground" />
      </Animated.View>
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:bg-inputBackground"
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Pressable>
  );
}

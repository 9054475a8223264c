import { useScreenLayout } from "@/hooks/use-screen-layout";

const MIN_CARD_WIDTH = 340;

export function useColumnCount(): number {
  const { width, screenPadding } = useScreenLayout();
  return Math.max(1, Math.floor((width - 2 * screenPadding) / MIN_CARD_WIDTH));
}

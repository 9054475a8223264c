import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import type { ComponentProps } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { colors } from "@/theme/tokens";

/** A longer list fills the screen and is virtualized. */
const MAX_SHORT_LIST_LENGTH = 10;

export interface PickerOption extends ComponentProps<typeof ListRow> {
  readonly id: string;
  readonly onPress: () => void;
  readonly isCurrent?: boolean;
}

interface OptionPickerProps {
  readonly title: string;
  readonly options: readonly PickerOption[];
  readonly onClose: () => void;
}

/** A modal list that closes when an option is chosen. */
export function OptionPicker({ title, options, onClose }: OptionPickerProps) {
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;
  return (
    <ModalSheet title={title} isFullHeight={isLongList} onDismiss={onClose}>
      {isLongList ? (
        <FlashList
          data={options}
          keyExtractor={(option) => option.id}
          renderItem={({ item }) => <OptionRow option={item} onClose={onClose} />}
        />
      ) : (
        <ListGroup>
          {options.map((option) => (
            <OptionRow key={option.id} option={option} onClose={onClose} />
          ))}
        </ListGroup>
      )}
    </ModalSheet>
  );
}

function OptionRow({ option, onClose }: { readonly option: PickerOption; readonly onClose: () => void }) {
  function chooseOption() {
    onClose();
    option.onPress();
  }

  if (!option.isCurrent) return <ListRow {...option} accessory={null} onPress={chooseOption} />;
  const checkMark = <Check size={20} color={colors.accentForeground} />;
  return <ListRow {...option} accessory={checkMark} accessoryLabel="Current" onPress={chooseOption} />;
}

import { FlashList } from "@shopify/flash-list";
import type { ComponentProps } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";

/** A longer list fills the screen and is virtualized. */
const MAX_SHORT_LIST_LENGTH = 10;

export interface PickerOption extends ComponentProps<typeof ListRow> {
  readonly id: string;
  readonly onPress: () => void;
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

  return <ListRow {...option} onPress={chooseOption} />;
}

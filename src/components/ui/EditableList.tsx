import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { removeAtIndex, replaceAtIndex } from '@/lib/domain/arrays';
import { PlusIcon, XIcon } from '@/theme/icons';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface ItemEditor<Item> {
  item: Item;
  /** Counts from 1, for labels. */
  position: number;
  /** True for the item that the user has just added, whose input should take the focus. */
  isNew: boolean;
  changeItem(item: Item): void;
}

interface EditableListProps<Item> {
  /** Such as "option", for the labels "Add option" and "Remove option 2". */
  itemName: string;
  items: Item[];
  createItem(): Item;
  onChange(items: Item[]): void;
  renderItem(editor: ItemEditor<Item>): ReactNode;
}

export function EditableList<Item>({
  itemName,
  items,
  createItem,
  onChange,
  renderItem,
}: EditableListProps<Item>): ReactElement {
  const [newIndex, setNewIndex] = useState<number | null>(null);

  function addItem(): void {
    setNewIndex(items.length);
    onChange([...items, createItem()]);
  }

  return (
    <View className="gap-2">
      {items.map((item, index) => (
        <View key={index} className="flex-row items-center gap-1">
          {renderItem({
            item,
            position: index + 1,
            isNew: index === newIndex,
            changeItem: (changed) => onChange(replaceAtIndex(items, index, changed)),
          })}
          <IconButton
            icon={XIcon}
            label={`Remove ${itemName} ${index + 1}`}
            className="-mr-2"
            onPress={() => onChange(removeAtIndex(items, index))}
          />
        </View>
      ))}
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={`Add ${itemName}`}
        className="self-start"
        onPress={addItem}
      />
    </View>
  );
}

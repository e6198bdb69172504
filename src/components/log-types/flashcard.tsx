import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EditableList } from '@/components/ui/EditableList';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { createId } from '@/lib/device/createId';
import type { Flashcard } from '@/lib/domain/log-kinds/flashcard';
import { LayersIcon } from '@/theme/icons';
import type { DisplayProps, InputProps, KindViews } from './types';

function FlashcardsInput({ label, input: cards, onChange }: InputProps<Flashcard[]>): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <EditableList
        itemName="card"
        items={cards}
        createItem={() => ({ id: createId(), front: '', back: '' })}
        onChange={onChange}
        renderItem={({ item: card, position, isNew, changeItem }) => (
          <View className="flex-1 gap-2 rounded-card bg-card p-2">
            <TextBox
              multiline
              label={`Front of card ${position}`}
              placeholder="Front"
              autoFocus={isNew}
              value={card.front}
              onChangeText={(front) => changeItem({ ...card, front })}
            />
            <TextBox
              multiline
              label={`Back of card ${position}`}
              placeholder="Back"
              value={card.back}
              onChangeText={(back) => changeItem({ ...card, back })}
            />
          </View>
        )}
      />
    </View>
  );
}

function FlashcardsDisplay({ label, value: cards }: DisplayProps<Flashcard[]>): ReactElement {
  return (
    <Field label={label}>
      {cards.map(({ front, back }, index) => (
        <View key={index} className="gap-1 rounded-card bg-card p-4">
          <Text isMedium size="reading" selectable>
            {front}
          </Text>
          <Text size="reading" tone="cyan" selectable>
            {back}
          </Text>
        </View>
      ))}
    </Field>
  );
}

export const flashcardViews: KindViews<object, Flashcard[], Flashcard[]> = {
  icon: LayersIcon,
  Input: FlashcardsInput,
  Display: FlashcardsDisplay,
};

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EditableList } from '@/components/ui/EditableList';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { Touchable } from '@/components/ui/Touchable';
import type { ChecklistConfig, ChecklistItem } from '@/lib/domain/log-kinds/checklist';
import { CheckIcon, ListChecksIcon } from '@/theme/icons';
import type { DisplayProps, InputProps, KindViews, SettingsProps } from './types';

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-green bg-green' : 'border-decoration'}`}
    >
      {isChecked && <Icon icon={CheckIcon} color="page" size={16} />}
    </View>
  );
}

function ChecklistSettings({ config, onChange }: SettingsProps<ChecklistConfig>): ReactElement {
  return (
    <Field label="Items that every moment starts with">
      <EditableList
        itemName="item"
        items={config.presetItems}
        createItem={() => ''}
        onChange={(presetItems) => onChange({ presetItems })}
        renderItem={({ item, position, isNew, changeItem }) => (
          <TextBox
            label={`Item ${position}`}
            autoFocus={isNew}
            className="flex-1"
            value={item}
            onChangeText={changeItem}
          />
        )}
      />
    </Field>
  );
}

function ChecklistInput({
  label,
  input: items,
  onChange,
}: InputProps<ChecklistItem[], ChecklistConfig>): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <EditableList
        itemName="item"
        items={items}
        createItem={() => ({ text: '', checked: false })}
        onChange={onChange}
        renderItem={({ item, position, isNew, changeItem }) => (
          <>
            <Touchable
              role="checkbox"
              aria-label={item.text || `Item ${position} done`}
              aria-checked={item.checked}
              className="-ml-2 h-11 w-11 items-center justify-center rounded-full"
              onPress={() => changeItem({ ...item, checked: !item.checked })}
            >
              <CheckMark isChecked={item.checked} />
            </Touchable>
            <TextBox
              label={`Item ${position}`}
              autoFocus={isNew}
              className="flex-1"
              value={item.text}
              onChangeText={(text) => changeItem({ ...item, text })}
            />
          </>
        )}
      />
    </View>
  );
}

function ChecklistDisplay({
  label,
  value: items,
}: DisplayProps<ChecklistItem[], ChecklistConfig>): ReactElement {
  return (
    <Field label={label}>
      {items.map(({ text, checked }, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View accessible role="img" aria-label={checked ? 'Done' : 'Not done'}>
            <CheckMark isChecked={checked} />
          </View>
          <Text size="reading" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </Field>
  );
}

export const checklistViews: KindViews<ChecklistConfig, ChecklistItem[], ChecklistItem[]> = {
  icon: ListChecksIcon,
  Settings: ChecklistSettings,
  Input: ChecklistInput,
  Display: ChecklistDisplay,
};

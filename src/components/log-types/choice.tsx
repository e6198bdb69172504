import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EditableList } from '@/components/ui/EditableList';
import { Field } from '@/components/ui/Field';
import { ToggleRow } from '@/components/ui/Row';
import { TextBox } from '@/components/ui/TextBox';
import { createId } from '@/lib/device/createId';
import type { ChoiceConfig } from '@/lib/domain/log-kinds/choice';
import { CircleDotIcon } from '@/theme/icons';
import type { InputProps, KindViews, SettingsProps } from './types';

function ChoiceSettings({
  config,
  storedConfig,
  onChange,
}: SettingsProps<ChoiceConfig>): ReactElement {
  /** Moments may refer to a stored option, so removing one only marks it. */
  function changeOptions(activeOptions: ChoiceConfig['options']): void {
    const hasOption = (options: ChoiceConfig['options'], optionId: string): boolean =>
      options.some(({ id }) => id === optionId);
    const removedOptions = (storedConfig?.options ?? [])
      .filter(({ id }) => hasOption(config.options, id) && !hasOption(activeOptions, id))
      .map((option) => ({ ...option, removed: true }));
    onChange({ ...config, options: [...activeOptions, ...removedOptions] });
  }

  return (
    <>
      <Field label="Options">
        <EditableList
          itemName="option"
          items={config.options.filter(({ removed }) => !removed)}
          createItem={() => ({ id: createId(), label: '', removed: false })}
          onChange={changeOptions}
          renderItem={({ item, position, isNew, changeItem }) => (
            <TextBox
              label={`Option ${position}`}
              autoFocus={isNew}
              className="flex-1"
              value={item.label}
              onChangeText={(label) => changeItem({ ...item, label })}
            />
          )}
        />
      </Field>
      <View className="-mx-4">
        <ToggleRow
          label="Allow several"
          isOn={config.allowsMultiple}
          onChange={(allowsMultiple) => onChange({ ...config, allowsMultiple })}
        />
      </View>
    </>
  );
}

function ChoiceInput({
  label,
  config,
  input: selectedIds,
  onChange,
}: InputProps<string[], ChoiceConfig>): ReactElement {
  // A removed option that the moment already has stays available until the editor closes.
  const [initialIds] = useState(selectedIds);

  function toggleOption(optionId: string): void {
    if (selectedIds.includes(optionId)) onChange(selectedIds.filter((id) => id !== optionId));
    else onChange(config.allowsMultiple ? [...selectedIds, optionId] : [optionId]);
  }

  return (
    <ChipGroup label={label}>
      {config.options
        .filter(({ id, removed }) => !removed || initialIds.includes(id))
        .map((option) => (
          <Chip
            key={option.id}
            role={config.allowsMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedIds.includes(option.id)}
            onPress={() => toggleOption(option.id)}
          />
        ))}
    </ChipGroup>
  );
}

export const choiceViews: KindViews<ChoiceConfig, string[], string[]> = {
  icon: CircleDotIcon,
  Settings: ChoiceSettings,
  Input: ChoiceInput,
};

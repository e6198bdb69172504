import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { Markdown } from '@/components/moments/Markdown';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { noteRules } from '@/lib/domain/log-kinds/note';
import {
  toggleLinePrefix,
  wrapSelection,
  type TextEdit,
  type TextSelection,
} from '@/lib/domain/markdownEditing';
import {
  BoldIcon,
  EyeIcon,
  ItalicIcon,
  LinkIcon,
  ListIcon,
  NotebookPenIcon,
  PencilIcon,
  QuoteIcon,
} from '@/theme/icons';
import type { DisplayProps, InputProps, KindViews } from './types';

const FORMATS = [
  {
    label: 'Bold',
    icon: BoldIcon,
    applyFormat: (edit: TextEdit) => wrapSelection(edit, '**', '**', 'bold'),
  },
  {
    label: 'Italic',
    icon: ItalicIcon,
    applyFormat: (edit: TextEdit) => wrapSelection(edit, '*', '*', 'italic'),
  },
  { label: 'List', icon: ListIcon, applyFormat: (edit: TextEdit) => toggleLinePrefix(edit, '- ') },
  {
    label: 'Quote',
    icon: QuoteIcon,
    applyFormat: (edit: TextEdit) => toggleLinePrefix(edit, '> '),
  },
  {
    label: 'Link',
    icon: LinkIcon,
    applyFormat: (edit: TextEdit) => wrapSelection(edit, '[', '](https://)', 'link'),
  },
];

function NoteInput({ label, input: text, onChange }: InputProps<string>): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
  // Set only right after a format is applied: a selection that stays controlled disturbs IMEs.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const [isPreviewing, setIsPreviewing] = useState(false);

  function formatSelection(applyFormat: (edit: TextEdit) => TextEdit): void {
    const edit = applyFormat({ text, selection: selectionRef.current });
    selectionRef.current = edit.selection;
    inputRef.current?.focus();
    onChange(edit.text);
    setForcedSelection(edit.selection);
  }

  return (
    <View className="rounded-input bg-card">
      {isPreviewing ? (
        <View className="min-h-32 p-3">
          <Markdown source={text} />
        </View>
      ) : (
        <TextBox
          ref={inputRef}
          label={label}
          multiline
          placeholder="What do you want to remember?"
          className="max-h-96 min-h-32 leading-reading"
          value={text}
          selection={forcedSelection}
          onChangeText={(newText) => {
            setForcedSelection(undefined);
            onChange(newText);
          }}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
            setForcedSelection(undefined);
          }}
        />
      )}
      <View className="flex-row flex-wrap px-1">
        {FORMATS.map((format) => (
          <IconButton
            key={format.label}
            icon={format.icon}
            label={format.label}
            disabled={isPreviewing}
            onPress={() => formatSelection(format.applyFormat)}
          />
        ))}
        <IconButton
          icon={isPreviewing ? PencilIcon : EyeIcon}
          label={isPreviewing ? 'Write' : 'Preview'}
          className="ml-auto"
          onPress={() => setIsPreviewing(!isPreviewing)}
        />
      </View>
    </View>
  );
}

function NoteDisplay({ label, value }: DisplayProps<string>): ReactElement {
  return (
    <Field label={label}>
      <Markdown source={value} />
    </Field>
  );
}

function NoteExcerpt({ value, config }: DisplayProps<string>): ReactElement {
  return <Text numberOfLines={3}>{noteRules.summarizeValue(value, config)}</Text>;
}

export const noteViews: KindViews<object, string, string> = {
  icon: NotebookPenIcon,
  Input: NoteInput,
  Display: NoteDisplay,
  CardDisplay: NoteExcerpt,
};

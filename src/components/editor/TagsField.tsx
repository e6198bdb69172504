import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextBox';
import { createTopTagsSource } from '@/lib/data/summaries';
import { describeErrorCode } from '@/lib/domain/errors';
import { appendTags, findTagsError, getTagKey, TAG_SEPARATOR_PATTERN } from '@/lib/domain/tags';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import type { MomentForm } from '@/lib/schemas/draft';
import { PlusIcon, XIcon } from '@/theme/icons';

const CANDIDATE_TAG_COUNT = 20;
const VISIBLE_SUGGESTION_COUNT = 6;

interface TagsFieldProps {
  fixationId: string;
  form: MomentForm;
  error: string | undefined;
  onChange(changes: Partial<MomentForm>): void;
}

export function TagsField({
  fixationId,
  form: { tags, tagText },
  error,
  onChange,
}: TagsFieldProps): ReactElement {
  const { value: topTags = [] } = useLiveValue(
    createTopTagsSource(fixationId, CANDIDATE_TAG_COUNT),
  );
  const usedKeys = tags.map(getTagKey);
  const suggestions = topTags
    .map(({ label }) => label)
    .filter(
      (label) =>
        !usedKeys.includes(getTagKey(label)) && getTagKey(label).startsWith(getTagKey(tagText)),
    )
    .slice(0, VISIBLE_SUGGESTION_COUNT);
  const errorCode = findTagsError(appendTags(tags, tagText));

  /** Text that passes a limit stays in the input, beside its error. */
  function commitText(text: string): void {
    const newTags = appendTags(tags, text);
    onChange(findTagsError(newTags) ? { tagText: text } : { tags: newTags, tagText: '' });
  }

  return (
    <Field label="Tags" error={errorCode ? describeErrorCode(errorCode) : error}>
      <TextBox
        label="Tags"
        placeholder="Separate with commas"
        value={tagText}
        isInvalid={errorCode !== null}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) =>
          TAG_SEPARATOR_PATTERN.test(text) ? commitText(text) : onChange({ tagText: text })
        }
        onSubmitEditing={() => commitText(tagText)}
      />
      {tags.length + suggestions.length > 0 && (
        <ChipGroup label="Chosen and suggested">
          {tags.map((tag) => (
            <Chip
              key={tag}
              isSelected
              label={`#${tag}`}
              aria-label={`Remove tag ${tag}`}
              trailingIcon={XIcon}
              onPress={() => onChange({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              aria-label={`Add tag ${tag}`}
              trailingIcon={PlusIcon}
              onPress={() => commitText(tag)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}

import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { readFields } from '@/lib/domain/fields';
import type { LogType } from '@/lib/schemas/logType';
import type { MomentContent } from '@/lib/schemas/moment';
import { FieldValues } from './FieldValues';
import { TagLinks } from './TagLinks';

/** Every value and tag of a moment, in full. */
export function MomentContentView({
  logTypes,
  content: { values, tags },
}: {
  logTypes: LogType[];
  content: MomentContent;
}): ReactElement {
  const fields = useMemo(() => readFields(logTypes, values), [logTypes, values]);
  return (
    <View className="gap-4">
      <FieldValues fields={fields} view="Display" />
      {tags.length > 0 && (
        <View className="-my-2 flex-row flex-wrap gap-x-4">
          <TagLinks tags={tags} />
        </View>
      )}
    </View>
  );
}

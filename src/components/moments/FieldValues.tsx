import { memo, type ReactElement } from 'react';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Text } from '@/components/ui/Text';
import { summarizeField, type Field } from '@/lib/domain/fields';
import { ValueLine } from './ValueLine';

export const FieldValues = memo(function FieldValues({
  fields,
  view,
}: {
  fields: Field[];
  view: 'Display' | 'CardDisplay';
}): ReactElement[] {
  return fields.map((field) => {
    const { id, kind, label } = field.logType;
    const KindDisplay = KIND_VIEWS[kind][view];
    return KindDisplay ? (
      <KindDisplay key={id} label={label} config={field.config} value={field.value} />
    ) : (
      <ValueLine key={id} label={label}>
        <Text tone="cyan" className="shrink">
          {summarizeField(field)}
        </Text>
      </ValueLine>
    );
  });
});

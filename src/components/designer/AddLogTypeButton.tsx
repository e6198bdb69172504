import { useState, type ReactElement } from 'react';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_RULES } from '@/lib/domain/log-kinds/registry';
import { logKindSchema, type LogKind } from '@/lib/schemas/logType';
import { PlusIcon } from '@/theme/icons';

export function AddLogTypeButton({ onAdd }: { onAdd(kind: LogKind): void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function addKind(kind: LogKind): void {
    setIsOpen(false);
    onAdd(kind);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={PlusIcon}
        label="Add log type"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Add a log type" size="large" onClose={() => setIsOpen(false)}>
          <Grid columnCount={2}>
            {logKindSchema.options.map((kind) => (
              <Touchable
                key={kind}
                aria-label={KIND_RULES[kind].title}
                className="grow gap-1 rounded-card bg-row p-3"
                onPress={() => addKind(kind)}
              >
                <Icon icon={KIND_VIEWS[kind].icon} color="purple" />
                <Text isMedium>{KIND_RULES[kind].title}</Text>
                <Text size="caption" tone="secondary">
                  {KIND_RULES[kind].description}
                </Text>
              </Touchable>
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}

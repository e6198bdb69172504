import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_RULES } from '@/lib/domain/log-kinds/registry';
import { submittedLogTypeSchema } from '@/lib/domain/logTypes';
import type { LogType } from '@/lib/schemas/logType';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ChevronDownIcon,
  ChevronUpIcon,
  GripVerticalIcon,
} from '@/theme/icons';

interface LogTypeRowProps {
  logType: LogType;
  storedConfig: LogType['config'] | undefined;
  index: number;
  rowCount: number;
  isExpanded: boolean;
  showsErrors: boolean;
  onToggle(): void;
  onChange(logType: LogType): void;
  onMove(toIndex: number): void;
  onRemove(): void;
}

export function LogTypeRow({
  logType,
  storedConfig,
  index,
  rowCount,
  isExpanded,
  showsErrors,
  onToggle,
  onChange,
  onMove,
  onRemove,
}: LogTypeRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const { icon, Settings } = KIND_VIEWS[logType.kind];
  const kindTitle = KIND_RULES[logType.kind].title;
  const name = logType.label.trim() || kindTitle;
  const errorMessage = showsErrors
    ? submittedLogTypeSchema.safeParse(logType).error?.issues[0]?.message
    : undefined;

  return (
    <View className="mb-2 rounded-card bg-card">
      <View className="flex-row items-center">
        {/* Keyboards and screen readers reorder with the move buttons instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={startDrag}
          className="h-14 w-11 items-center justify-center web:cursor-grab web:touch-none"
        >
          <Icon icon={GripVerticalIcon} color="decoration" />
        </Pressable>
        <Touchable
          aria-label={`Edit ${name}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="min-h-14 flex-1 flex-row items-center gap-3 rounded-card py-2 pr-4"
        >
          <Icon icon={icon} color="purple" />
          <View className="flex-1 items-start">
            <Text isMedium numberOfLines={1}>
              {name}
            </Text>
            {name !== kindTitle && (
              <Text size="caption" tone="secondary">
                {kindTitle}
              </Text>
            )}
          </View>
          <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} />
        </Touchable>
      </View>
      {errorMessage && (
        <View className="px-4 pb-3">
          <ErrorText message={errorMessage} />
        </View>
      )}
      {isExpanded && (
        <View className="gap-3 px-4 pb-3">
          <TextField
            label="Label"
            value={logType.label}
            onChangeText={(label) => onChange({ ...logType, label })}
          />
          {Settings && (
            <Settings
              config={logType.config}
              storedConfig={storedConfig}
              onChange={(config) => onChange({ ...logType, config: config as LogType['config'] })}
            />
          )}
          <View className="flex-row flex-wrap items-center gap-2">
            <IconButton
              icon={ArrowUpIcon}
              label={`Move ${name} up`}
              className="bg-row"
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={ArrowDownIcon}
              label={`Move ${name} down`}
              className="bg-row"
              disabled={index === rowCount - 1}
              onPress={() => onMove(index + 1)}
            />
            <Text aria-live="polite" size="caption" tone="secondary">
              {index + 1} of {rowCount}
            </Text>
            <Button
              variant="dangerGhost"
              label="Remove"
              aria-label={`Remove ${name}`}
              className="-mr-2 ml-auto"
              onPress={onRemove}
            />
          </View>
        </View>
      )}
    </View>
  );
}

import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { createId } from '@/lib/device/createId';
import { KIND_RULES } from '@/lib/domain/log-kinds/registry';
import { createLogType, submittedLogTypeSchema } from '@/lib/domain/logTypes';
import { useRevealFocusedInput } from '@/lib/hooks/useRevealFocusedInput';
import type { LogKind, LogType } from '@/lib/schemas/logType';
import { AddLogTypeButton } from './AddLogTypeButton';
import { LogTypeRow } from './LogTypeRow';

interface LogTypeDesignerProps {
  logTypes: LogType[];
  /** As the server has them. Moments may refer to these, so removing one only marks it. */
  storedLogTypes: LogType[];
  showsErrors: boolean;
  onChange(logTypes: LogType[]): void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function LogTypeDesigner({
  logTypes,
  storedLogTypes,
  showsErrors,
  onChange,
  children,
}: LogTypeDesignerProps): ReactElement {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const listRef = useRef<FlatList<LogType>>(null);
  useRevealFocusedInput(listRef);
  // The list's default gesture would also take the sideways swipe that goes back on iOS. Without
  // a vertical threshold, it would cancel any tap during which the finger moves.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([-10, 10]),
    [],
  );
  const activeLogTypes = logTypes.filter(({ removed }) => !removed);
  const removedLogTypes = logTypes.filter(({ removed }) => removed);

  function addLogType(kind: LogKind): void {
    const { title } = KIND_RULES[kind];
    const sameKindCount = activeLogTypes.filter((logType) => logType.kind === kind).length;
    const logType = createLogType(
      createId(),
      kind,
      sameKindCount === 0 ? title : `${title} ${sameKindCount + 1}`,
    );
    onChange([...activeLogTypes, logType, ...removedLogTypes]);
    setExpandedId(logType.id);
  }

  function replaceLogType(replacement: LogType): void {
    onChange(logTypes.map((logType) => (logType.id === replacement.id ? replacement : logType)));
  }

  function removeLogType(logType: LogType): void {
    const storedLogType = storedLogTypes.find(({ id }) => id === logType.id);
    if (!storedLogType) return onChange(logTypes.filter(({ id }) => id !== logType.id));
    // A removed row has no inputs, so an invalid edit would block Save with no way to correct it.
    const isValid = submittedLogTypeSchema.safeParse(logType).success;
    replaceLogType({ ...(isValid ? logType : storedLogType), removed: true });
  }

  function moveLogType(fromIndex: number, toIndex: number): void {
    onChange([...reorderItems(activeLogTypes, fromIndex, toIndex), ...removedLogTypes]);
  }

  return (
    <GestureHandlerRootView>
      <ReorderableList
        ref={listRef}
        panGesture={panGesture}
        data={activeLogTypes}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        onReorder={({ from, to }) => moveLogType(from, to)}
        renderItem={({ item: logType, index }) => (
          <Column>
            <LogTypeRow
              logType={logType}
              storedConfig={storedLogTypes.find(({ id }) => id === logType.id)?.config}
              index={index}
              rowCount={activeLogTypes.length}
              isExpanded={logType.id === expandedId}
              showsErrors={showsErrors}
              onToggle={() => setExpandedId(logType.id === expandedId ? null : logType.id)}
              onChange={replaceLogType}
              onMove={(toIndex) => moveLogType(index, toIndex)}
              onRemove={() => removeLogType(logType)}
            />
          </Column>
        )}
        ListHeaderComponent={<Column className="gap-4 pb-3 pt-1">{children}</Column>}
        ListFooterComponent={
          <Column className="gap-3 pb-8 pt-1">
            <AddLogTypeButton onAdd={addLogType} />
            {removedLogTypes.length > 0 && (
              <Section title="Removed">
                <View className="gap-2">
                  {removedLogTypes.map((logType) => (
                    <Row
                      key={logType.id}
                      icon={KIND_VIEWS[logType.kind].icon}
                      label={logType.label}
                    >
                      <Button
                        variant="ghost"
                        label="Restore"
                        aria-label={`Restore ${logType.label}`}
                        className="-mr-2"
                        onPress={() => replaceLogType({ ...logType, removed: false })}
                      />
                    </Row>
                  ))}
                </View>
              </Section>
            )}
          </Column>
        }
      />
    </GestureHandlerRootView>
  );
}

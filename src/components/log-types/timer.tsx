import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { getInputContext } from '@/lib/device/locale';
import { formatDuration } from '@/lib/domain/formatting';
import {
  BLANK_TIMER,
  getElapsedSeconds,
  isTimerBlank,
  stopTimer,
  type TimerInput,
} from '@/lib/domain/log-kinds/timer';
import { useNow } from '@/lib/hooks/useNow';
import { PauseIcon, PlayIcon, RotateCcwIcon, TimerIcon } from '@/theme/icons';
import type { InputProps, KindViews } from './types';

const TICK_INTERVAL_MS = 250;
const PARTS = [
  { name: 'hours', unit: 'h' },
  { name: 'minutes', unit: 'min' },
  { name: 'seconds', unit: 's' },
] as const;

function RunningTime({ timer }: { timer: TimerInput }): ReactElement {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <Text role="timer" isMedium size="title" tone="cyan">
      {formatDuration(getElapsedSeconds(timer, { ...getInputContext(), now }) ?? 0)}
    </Text>
  );
}

function TimerControls({ label, input: timer, onChange }: InputProps<TimerInput>): ReactElement {
  const isRunning = timer.startedAt !== null;
  const startLabel = isTimerBlank(timer) ? 'Start' : 'Resume';
  return (
    <Card role="group" aria-label={label}>
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {isRunning ? (
          <RunningTime timer={timer} />
        ) : (
          PARTS.map(({ name, unit }) => (
            <View key={name} className="flex-row items-center gap-2">
              <TextBox
                label={`${label}, ${name}`}
                placeholder="–"
                inputMode="numeric"
                selectTextOnFocus
                className="w-16 text-center"
                value={timer[name]}
                onChangeText={(text) => onChange({ ...timer, [name]: text })}
              />
              <Text tone="secondary">{unit}</Text>
            </View>
          ))
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={isRunning ? 'primary' : 'secondary'}
          icon={isRunning ? PauseIcon : PlayIcon}
          label={isRunning ? 'Stop' : startLabel}
          className="grow"
          onPress={() =>
            onChange(
              isRunning ? stopTimer(timer, getInputContext()) : { ...timer, startedAt: Date.now() },
            )
          }
        />
        {!isRunning && !isTimerBlank(timer) && (
          <Button
            variant="ghost"
            icon={RotateCcwIcon}
            label="Clear"
            onPress={() => onChange(BLANK_TIMER)}
          />
        )}
      </View>
    </Card>
  );
}

export const timerViews: KindViews<object, number, TimerInput> = {
  icon: TimerIcon,
  Input: TimerControls,
};

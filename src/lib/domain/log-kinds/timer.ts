import * as z from 'zod/v3';
import { formatDuration, splitDuration } from '../formatting';
import { parseDecimal } from '../numbers';
import { BLANK_INPUT, rejectInput, validateInput } from './inputResults';
import type { InputContext, KindRules } from './types';

const MAX_HOURS = 9_999;

/** The value is a duration in seconds. */
const valueSchema = z
  .number()
  .max(MAX_HOURS * 3600, 'A timer can hold up to 9,999 hours.')
  .int()
  .nonnegative();

const inputSchema = z.object({
  /** The time before `startedAt`, as text, so that it can be corrected by hand. */
  hours: z.string(),
  minutes: z.string(),
  seconds: z.string(),
  /** Set while the timer runs. A timestamp keeps counting while the app is closed. */
  startedAt: z.number().nullable(),
});
export type TimerInput = z.infer<typeof inputSchema>;

export const BLANK_TIMER: TimerInput = { hours: '', minutes: '', seconds: '', startedAt: null };

function createStoppedTimer(totalSeconds: number): TimerInput {
  const [hours, minutes, seconds] = splitDuration(totalSeconds);
  return { hours: `${hours}`, minutes: `${minutes}`, seconds: `${seconds}`, startedAt: null };
}

export function isTimerBlank(input: TimerInput): boolean {
  return input.startedAt === null && `${input.hours}${input.minutes}${input.seconds}`.trim() === '';
}

/** Null when a typed part is not a non-negative number. */
export function getElapsedSeconds(input: TimerInput, context: InputContext): number | null {
  let typedSeconds = 0;
  for (const text of [input.hours, input.minutes, input.seconds]) {
    const part = text.trim() === '' ? 0 : parseDecimal(text, context.decimalSeparator);
    if (part === null || part < 0) return null;
    typedSeconds = typedSeconds * 60 + part;
  }
  const runningMs = input.startedAt === null ? 0 : Math.max(0, context.now - input.startedAt);
  return Math.round(typedSeconds) + Math.floor(runningMs / 1000);
}

export function stopTimer(input: TimerInput, context: InputContext): TimerInput {
  const elapsedSeconds = getElapsedSeconds(input, context);
  return elapsedSeconds === null
    ? { ...input, startedAt: null }
    : createStoppedTimer(elapsedSeconds);
}

export const timerRules: KindRules<object, number, TimerInput> = {
  title: 'Timer',
  description: 'Start, stop and correct a duration',
  configSchema: z.object({}),
  valueSchema,
  inputSchema,
  createInput: (value) => (value === undefined ? BLANK_TIMER : createStoppedTimer(value)),
  parseInput: (input, _config, context) => {
    if (isTimerBlank(input)) return BLANK_INPUT;
    const elapsedSeconds = getElapsedSeconds(input, context);
    return elapsedSeconds === null
      ? rejectInput('Enter hours, minutes and seconds as numbers of 0 or more.')
      : validateInput(valueSchema, elapsedSeconds);
  },
  summarizeValue: (value) => formatDuration(value),
  exportValue: (value) =>
    splitDuration(value)
      .map((part) => String(part).padStart(2, '0'))
      .join(':'),
  measureValue: (value) => ({ amount: value }),
  describeTotals: ({ count, sum }) => ({
    figure: formatDuration(sum),
    caption: `In total, ${formatDuration(sum / count)} on average`,
  }),
};

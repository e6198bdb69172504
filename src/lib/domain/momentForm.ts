import type { MomentForm } from '@/lib/schemas/draft';
import { LIMITS } from '@/lib/schemas/limits';
import type { LogType } from '@/lib/schemas/logType';
import type { MediaRef } from '@/lib/schemas/media';
import type { MomentContent, Occurrence } from '@/lib/schemas/moment';
import { describeErrorCode, type ErrorCode } from './errors';
import { listMediaRefs, readFields } from './fields';
import { mediaRules } from './log-kinds/media';
import { KIND_RULES } from './log-kinds/registry';
import type { InputContext } from './log-kinds/types';
import { sumNumbers } from './numbers';
import { appendTags, findTagsError } from './tags';
import { countJsonBytes } from './text';
import { createOccurrence } from './timeZones';

export interface FormErrors {
  /** By log type id. */
  fields: Record<string, string>;
  tags?: string;
  occurrence?: string;
  /** The first error, worded for display beside Save. */
  summary: string;
}

export interface FormResult {
  /** With `errors`, this leaves out the changes that are not valid. */
  content: MomentContent;
  errors: FormErrors | null;
  isBlank: boolean;
}

export function createForm(content?: MomentContent): MomentForm {
  return {
    savedValues: content?.values ?? {},
    inputs: {},
    tags: content?.tags ?? [],
    tagText: '',
    occurrence: content
      ? { occurredAt: content.occurredAt, day: content.day, timeZone: content.timeZone }
      : null,
    suggestedOccurrence: null,
  };
}

/** Active log types, and removed ones for which the form already holds something. */
export function listEditableLogTypes(logTypes: LogType[], form: MomentForm): LogType[] {
  return logTypes.filter(
    ({ id, removed }) => !removed || id in form.savedValues || id in form.inputs,
  );
}

/** A field's `storedInput` from `form.inputs` if it is valid, or else the input for `savedValue`. */
export function resolveInput(
  logType: LogType,
  storedInput: unknown,
  savedValue: unknown,
  context: InputContext,
): unknown {
  const rules = KIND_RULES[logType.kind];
  const input = rules.inputSchema.safeParse(storedInput);
  if (input.success) return input.data;
  return rules.createInput(rules.valueSchema.safeParse(savedValue).data, logType.config, context);
}

export function listFormMedia(logTypes: LogType[], form: MomentForm): MediaRef[] {
  // A media field's input has the shape of its value.
  return listMediaRefs(readFields(logTypes, { ...form.savedValues, ...form.inputs }));
}

/** The first photo that has a `captureOccurrence` supplies the suggested date. */
export function appendMedia(
  form: MomentForm,
  logTypeId: string,
  mediaRef: MediaRef,
  captureOccurrence: Occurrence | null,
): MomentForm {
  const mediaRefs =
    mediaRules.inputSchema.safeParse(form.inputs[logTypeId] ?? form.savedValues[logTypeId]).data ??
    [];
  return {
    ...form,
    inputs: { ...form.inputs, [logTypeId]: [...mediaRefs, mediaRef] },
    suggestedOccurrence: form.suggestedOccurrence ?? captureOccurrence,
  };
}

function findOccurrenceError({ occurredAt, day }: Occurrence, now: number): ErrorCode | null {
  if (occurredAt > now) return 'moment-in-future';
  // A two-digit year typed into a browser's date input arrives as a year such as 0026.
  return day < '1800' ? 'moment-too-old' : null;
}

function findContentError(logTypes: LogType[], content: MomentContent): ErrorCode | null {
  const fields = readFields(logTypes, content.values);
  const listItemCount = sumNumbers(
    fields.map(({ rules, value }) => rules.countListItems?.(value) ?? 0),
  );
  if (fields.length === 0 && content.tags.length === 0) return 'moment-empty';
  if (listMediaRefs(fields).length > LIMITS.mediaPerMoment) return 'too-many-media';
  if (listItemCount > LIMITS.listItemsPerMoment) return 'too-many-list-items';
  return countJsonBytes(content) > LIMITS.momentBytes ? 'moment-too-large' : null;
}

/** Only changed fields are parsed, so a value outlives any later change to its log type. */
export function parseForm(
  logTypes: LogType[],
  form: MomentForm,
  context: InputContext & { timeZone: string },
): FormResult {
  const values = { ...form.savedValues };
  const errors: FormErrors = { fields: {}, summary: '' };

  for (const logType of logTypes.filter(({ id }) => id in form.inputs)) {
    const input = resolveInput(logType, form.inputs[logType.id], values[logType.id], context);
    const result = KIND_RULES[logType.kind].parseInput(input, logType.config, context);
    if (result.status === 'valid') values[logType.id] = result.value;
    if (result.status === 'blank') delete values[logType.id];
    if (result.status === 'invalid') {
      errors.fields[logType.id] = result.message;
      errors.summary ||= `Check “${logType.label}” before saving.`;
    }
  }

  const tags = appendTags(form.tags, form.tagText);
  const tagsError = findTagsError(tags);
  if (tagsError) {
    errors.tags = describeErrorCode(tagsError);
    errors.summary ||= 'Check the tags before saving.';
  }

  const occurrence = form.occurrence ?? createOccurrence(context.now, context.timeZone);
  const occurrenceError = findOccurrenceError(occurrence, context.now);
  if (occurrenceError) {
    errors.occurrence = describeErrorCode(occurrenceError);
    errors.summary ||= 'Check the date before saving.';
  }

  const content = { ...occurrence, values, tags };
  const contentError = findContentError(logTypes, content);
  const isBlank = contentError === 'moment-empty' && errors.summary === '';
  if (contentError) errors.summary ||= describeErrorCode(contentError);

  return { content, isBlank, errors: errors.summary === '' ? null : errors };
}

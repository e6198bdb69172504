import { getDeviceTimeZone, getInputContext } from '@/lib/device/locale';
import { createForm, parseForm } from '@/lib/domain/momentForm';
import type { Draft } from '@/lib/schemas/draft';
import type { MomentContent } from '@/lib/schemas/moment';

/** The latest content of `draft`, including the valid part of its unsaved changes. */
export function previewDraft({ logTypes, form, submission }: Draft): MomentContent {
  return parseForm(logTypes, form ?? createForm(submission?.content), {
    ...getInputContext(),
    timeZone: getDeviceTimeZone(),
  }).content;
}

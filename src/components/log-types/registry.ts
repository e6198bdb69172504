import type { LogKind } from '@/lib/schemas/logType';
import { checklistViews } from './checklist';
import { choiceViews } from './choice';
import { countViews } from './count';
import { dateViews } from './date';
import { flashcardViews } from './flashcard';
import { mediaViews } from './media';
import { noteViews } from './note';
import { numberViews } from './number';
import { ratingViews } from './rating';
import { timerViews } from './timer';
import type { KindViews } from './types';

export const KIND_VIEWS: Record<LogKind, KindViews> = {
  media: mediaViews,
  note: noteViews,
  rating: ratingViews,
  timer: timerViews,
  count: countViews,
  flashcard: flashcardViews,
  checklist: checklistViews,
  choice: choiceViews,
  date: dateViews,
  number: numberViews,
};

import type { LogKind } from '@/lib/schemas/logType';
import { checklistRules } from './checklist';
import { choiceRules } from './choice';
import { countRules } from './count';
import { dateRules } from './date';
import { flashcardRules } from './flashcard';
import { mediaRules } from './media';
import { noteRules } from './note';
import { numberRules } from './number';
import { ratingRules } from './rating';
import { timerRules } from './timer';
import type { KindRules } from './types';

export const KIND_RULES: Record<LogKind, KindRules> = {
  media: mediaRules,
  note: noteRules,
  rating: ratingRules,
  timer: timerRules,
  count: countRules,
  flashcard: flashcardRules,
  checklist: checklistRules,
  choice: choiceRules,
  date: dateRules,
  number: numberRules,
};

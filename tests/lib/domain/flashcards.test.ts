import { Rating } from 'ts-fsrs';
import { DAY_MS } from '@/lib/domain/days';
import { listDueCards, scheduleCard } from '@/lib/domain/flashcards';

const NOW = Date.parse('2026-05-01T10:00:00Z');
const newCard = { id: 'new', schedule: null };

test('an easy card is not due again for days', () => {
  expect(scheduleCard(null, Rating.Easy, NOW).due).toBeGreaterThan(NOW + 2 * DAY_MS);
});

test('a forgotten card returns after the other cards', () => {
  const forgottenCard = { id: 'forgotten', schedule: scheduleCard(null, Rating.Again, NOW) };
  expect(listDueCards([forgottenCard, newCard], NOW)).toEqual([newCard, forgottenCard]);
});

test('an overdue card comes before a new one', () => {
  const overdueCard = { id: 'overdue', schedule: scheduleCard(null, Rating.Good, NOW - DAY_MS) };
  expect(listDueCards([newCard, overdueCard], NOW)).toEqual([overdueCard, newCard]);
});

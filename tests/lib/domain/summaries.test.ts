import { createLogType } from '@/lib/domain/logTypes';
import { computeContribution, convertTallyToTotals } from '@/lib/domain/summaries';

const LOG_TYPES = [createLogType('amount', 'number', 'Amount')];

test.each([0, 0.1, -3.4, 999_999_999_999, -123_456_789_012.123])(
  'the total of the single value %d equals that value',
  (amount) => {
    const { tallies } = computeContribution(LOG_TYPES, { values: { amount }, tags: [] });
    expect(convertTallyToTotals(tallies.amount).sum).toBe(amount);
  },
);

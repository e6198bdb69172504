import { readFields } from '@/lib/domain/fields';
import { createLogType } from '@/lib/domain/logTypes';
import { LIMITS } from '@/lib/schemas/limits';

test('a stored note of the maximum length is read when its characters are emoji', () => {
  const note = '🌳'.repeat(LIMITS.noteLength);
  expect(readFields([createLogType('note', 'note', 'Note')], { note })).toHaveLength(1);
});

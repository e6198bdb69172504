import { DAY_MS } from '@/lib/domain/days';
import { createTree, getStageProgress, growTree, isTreeDry } from '@/lib/domain/tree';

const emptyTree = createTree('ada');

test.each([
  [1, 'sprout'],
  [9, 'sprout'],
  [10, 'sapling'],
  [49, 'sapling'],
  [50, 'young'],
  [149, 'young'],
  [150, 'mature'],
  [399, 'mature'],
  [400, 'ancient'],
])('%i logs give the stage %s', (totalLogs, stage) => {
  expect(growTree({ ...emptyTree, totalLogs: totalLogs - 1 }, 0).stage).toBe(stage);
});

test('a log that is counted late does not move lastLogAt back', () => {
  expect(growTree({ ...emptyTree, lastLogAt: 500 }, 100).lastLogAt).toBe(500);
});

test.each([
  [14 * DAY_MS - 1, false],
  [14 * DAY_MS, true],
])('%i ms after the last log, isTreeDry is %s', (now, expected) => {
  expect(isTreeDry({ ...emptyTree, lastLogAt: 0 }, now)).toBe(expected);
});

test('a tree with no logs is not dry', () => {
  expect(isTreeDry(emptyTree, Date.now())).toBe(false);
});

test('progress is measured within the current stage', () => {
  expect(getStageProgress({ stage: 'sapling', totalLogs: 20 })).toEqual({
    nextTitle: 'Young',
    remainingLogs: 30,
    fraction: 0.25,
  });
});

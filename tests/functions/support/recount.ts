import { listData } from './isolatedServer';

function incrementCount(counts, key) {
  counts[key] = (counts[key] ?? 0) + 1;
}

function addToTally(tallies, logTypeId, amount, optionIds = []) {
  const tally = (tallies[logTypeId] ??= { count: 0, sumMicros: '0', optionCounts: {} });
  tally.count += 1;
  tally.sumMicros = String(Number(tally.sumMicros) + Math.round(amount * 1e6));
  for (const optionId of optionIds) incrementCount(tally.optionCounts, optionId);
}

const foldTag = (tag) => tag.normalize('NFC').toLowerCase();

/** Counts moments of the Food spots template without using any of the server's code. */
function recountMoments(moments) {
  const totals = { fixationSummaries: {}, userSummaries: {}, tagCounts: {} };
  for (const { fixationId, authorId: userId, day, values, tags } of moments) {
    const year = Number(day.slice(0, 4));
    totals.fixationSummaries[`${fixationId} ${year}`] ??= { dayCounts: {}, tallies: {} };
    const { dayCounts, tallies } = totals.fixationSummaries[`${fixationId} ${year}`];
    incrementCount(dayCounts, day);
    if ('rating' in values) addToTally(tallies, 'rating', values.rating);
    if ('bill' in values) addToTally(tallies, 'bill', values.bill);
    if ('meal' in values) addToTally(tallies, 'meal', 0, values.meal);

    const dayCountsByFixation = (totals.userSummaries[`${userId} ${year}`] ??= {});
    incrementCount((dayCountsByFixation[fixationId] ??= {}), day);
    for (const tag of new Set(tags.map(foldTag)))
      incrementCount(totals.tagCounts, `${fixationId} ${tag}`);
  }
  return totals;
}

async function readEntries(collectionName, buildEntry) {
  return Object.fromEntries((await listData(collectionName)).map(buildEntry));
}

export async function expectSummariesToEqualRecount() {
  expect({
    fixationSummaries: await readEntries('fixationSummaries', ({ fixationId, year, ...counts }) => [
      `${fixationId} ${year}`,
      counts,
    ]),
    userSummaries: await readEntries('userSummaries', ({ userId, year, dayCountsByFixation }) => [
      `${userId} ${year}`,
      dayCountsByFixation,
    ]),
    tagCounts: await readEntries('tagSummaries', ({ fixationId, label, count }) => [
      `${fixationId} ${foldTag(label)}`,
      count,
    ]),
  }).toEqual(recountMoments(await listData('moments')));
}

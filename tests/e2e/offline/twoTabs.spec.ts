import { createPhoto } from '../../fixtures';
import { getButton, getField, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expectNoStoredDrafts,
  expectStoredNotes,
  getLink,
  goOffline,
  goOnline,
  logMoment,
  openJournal,
} from './offlineActions';

async function duplicateTab(page) {
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  return otherTab;
}

test('two tabs show a queued moment, and only one sends it', async ({ page, context }) => {
  const { fixation } = await openJournal(page);
  const otherTab = await duplicateTab(page);
  await expect(getButton(otherTab, '+ Log')).toBeVisible();
  await goOffline(page);
  await logMoment(page, 'Ferry at dawn', await createPhoto());
  await expect(otherTab.getByRole('article')).toContainText('Waiting to send');
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await goOnline(page);
  await expectNoStoredDrafts(page);

  await expectStoredNotes(fixation, ['Ferry at dawn']);
  await expect(getText(otherTab, 'Waiting to send')).toBeHidden();
  expect(requests.filter((request) => /^PUT .*\/files\//.test(request))).toHaveLength(2);
  expect(requests.filter((request) => /^POST .*documents:commit/.test(request))).toHaveLength(1);
});

test('two tabs that log in one fixation keep separate drafts', async ({ page }) => {
  const { fixation } = await openJournal(page);
  await getButton(page, '+ Log').click();
  await getField(page, 'Note').fill('From the first tab');
  const otherTab = await duplicateTab(page);
  await expect(getField(otherTab, 'Note')).toHaveValue('');

  await getField(otherTab, 'Note').fill('From the second tab');
  await getButton(otherTab, 'Save').click();
  await getButton(page, 'Save').click();

  await expectStoredNotes(fixation, ['From the first tab', 'From the second tab']);
});

test('a moment is edited in one tab at a time, and the next tab gets its changes', async ({
  page,
}) => {
  await openJournal(page, { note: 'Original' });
  await getLink(page, 'Original').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Note').fill('From the first tab');

  const otherTab = await duplicateTab(page);
  await expect(getText(otherTab, /being edited in another tab/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Draft with unsaved changes')).toBeVisible();
  await getButton(otherTab, 'Try again').click();

  await expect(getField(otherTab, 'Note')).toHaveValue('From the first tab');
});

import { applyChange, enterText, launchApp, pressControl } from '../../phones/support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Image, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { colors, fontFamilies } from '@/theme/tokens';
import { listDocuments } from '../../phones/support/fakeFirestore';
import { operations } from '../../phones/support/fakeFunctions';
import { seedFixation } from '../../phones/support/journalData';

describe('Home', () => {
  beforeEach(() => launchApp());

  test('shows the tree and the streak', () => {
    expect(screen.getByText('Sapling')).toBeVisible();
    expect(screen.getByText('1-day streak')).toBeVisible();
  });

  test('opens a fixation, and Back returns', async () => {
    await pressControl(/Hikes/, 'link');
    expect(screen.getByRole('tab', { name: 'Moments' })).toBeSelected();
    await pressControl('Back');
    expect(screen.getByText('Sapling')).toBeVisible();
  });

  test.each(['Calendar', 'Highlights', 'Profile'])('leads to the %s tab', async (name) => {
    await pressControl(name, 'link');
    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  test("closes the template sheet on the system's close request", async () => {
    await pressControl('New fixation');
    await applyChange(() => fireEvent(screen.getByText('Choose a template'), 'requestClose'));
    expect(screen.queryByText('Choose a template')).toBeNull();
  });
});

describe('classes become native styles', () => {
  beforeEach(() => launchApp());

  test('on text', () => {
    expect(screen.getByRole('heading', { name: 'Heartwood' })).toHaveStyle({
      fontFamily: fontFamilies.medium,
      fontSize: 24,
      lineHeight: 36,
      color: colors.orange,
    });
  });

  test('on an animated button', () => {
    expect(screen.getByRole('button', { name: 'New fixation' })).toHaveStyle({
      minHeight: 44,
      backgroundColor: colors.purple,
    });
  });

  test('through a link', () => {
    expect(screen.getByRole('link', { name: /Hikes/ })).toHaveStyle({
      borderRadius: 12,
      backgroundColor: colors.card,
    });
  });

  test("at a tablet's breakpoint", async () => {
    await applyChange(() =>
      Dimensions.set({ window: { ...Dimensions.get('window'), width: 820 } }),
    );
    expect(screen.getByRole('link', { name: 'Home' })).toHaveStyle({ backgroundColor: colors.row });
  });
});

describe('New fixation', () => {
  beforeEach(async () => {
    operations.createFixation.mockImplementation(({ fixationId, name, logTypes }) =>
      seedFixation(fixationId, name, logTypes),
    );
    await launchApp();
    await pressControl('New fixation');
    await pressControl('Date nights');
  });

  test('creates one from a template and opens it', async () => {
    await pressControl('Create fixation');
    expect(screen.getByRole('heading', { name: 'Date nights' })).toBeVisible();
    expect(screen.getByText('No moments yet')).toBeVisible();
  });

  test('asks before Back discards changes', async () => {
    await enterText('Name', 'Fridays');
    await pressControl('Back');
    await pressControl('Cancel');
    expect(screen.getByDisplayValue('Fridays')).toBeVisible();
  });
});

describe('a fixation', () => {
  beforeEach(() => launchApp('/fixations/hikes'));

  test('Moments opens a moment', async () => {
    await pressControl(/Up the ridge/, 'link');
    expect(screen.getByText('What a day')).toBeVisible();
  });

  test('Calendar lists the moments of the tapped day', async () => {
    await pressControl('Calendar', 'tab');
    await pressControl(/15.*0 moments/);
    expect(screen.getByText('No moments on this day.')).toBeVisible();
    await pressControl(/16.*1 moment/);
    expect(screen.getByText(/Up the ridge/)).toBeVisible();
  });

  test('Stats shows the chart and the totals', async () => {
    await pressControl('Stats', 'tab');
    expect(screen.getByRole('img', { name: /Logs per month/ })).toBeVisible();
    expect(screen.getByText('12.5 km')).toBeVisible();
  });

  test('Chat sends a message', async () => {
    await pressControl('Chat', 'tab');
    await enterText('Message', 'See you there');
    await pressControl('Send');
    expect(screen.getByText('See you there')).toBeVisible();
    expect(listDocuments('messages').at(-1)).toMatchObject({ text: 'See you there' });
  });

  test("Members changes a member's role", async () => {
    await pressControl(/2 members/, 'link');
    await pressControl('Manage Ben');
    await pressControl('Viewer', 'radio');
    expect(operations.changeRole).toHaveBeenCalledWith({
      fixationId: 'hikes',
      userId: 'ben',
      role: 'viewer',
    });
  });

  test('Invite opens the share sheet with a new link', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    operations.createInvite.mockResolvedValue({ token: 'abc' });
    await pressControl('Invite');
    await pressControl('Create invite link');
    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining('https://heartwood.example/invite/abc'),
    });
  });
});

describe('a moment', () => {
  beforeEach(() => launchApp('/moments/ridge'));

  test('takes a reaction', async () => {
    await pressControl(/🔥/);
    expect(screen.getByRole('button', { name: /🔥/ })).toBeSelected();
  });

  test('takes a comment', async () => {
    await enterText('Comment', 'Worth the climb');
    await pressControl('Send');
    expect(listDocuments('comments').at(-1)).toMatchObject({ text: 'Worth the climb' });
  });

  test('is deleted after a confirmation', async () => {
    await pressControl('Delete');
    expect(operations.deleteContent).not.toHaveBeenCalled();
    await applyChange(() => fireEvent.press(screen.getByText('Delete')));
    expect(operations.deleteContent).toHaveBeenCalledWith({ collection: 'moments', id: 'ridge' });
  });
});

test('the Calendar tab jumps to a month from its sheet', async () => {
  await launchApp('/calendar');
  await pressControl(/Jump to a month/);
  await pressControl('March 2026');
  expect(screen.getByText(/No moments this month/)).toBeVisible();
});

test('Highlights shares a card as an image', async () => {
  const capture = new File(Paths.cache, 'capture.png');
  capture.write('PNG');
  captureRef.mockResolvedValue(capture.uri);
  await launchApp('/highlights');
  await pressControl(/May 2026/, 'link');
  await applyChange(() => screen.UNSAFE_getByType(Image).props.onLoadEnd());
  await pressControl('Share');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/heartwood-2026-05\.png$/), {
    mimeType: 'image/png',
  });
});

test('Search finds a moment by the beginning of a word', async () => {
  await launchApp('/search');
  await enterText('Search', 'gipf');
  expect(screen.getByText(/Up the ridge/)).toBeVisible();
});

test('Review flips a card and saves its grade', async () => {
  await launchApp('/fixations/hikes/review');
  await pressControl('Show answer');
  expect(screen.getByText('Summit')).toBeVisible();
  await pressControl('Easy');
  expect(listDocuments('reviews')).toMatchObject([{ momentId: 'ridge' }]);
});

test('an invite link opens its fixation after Accept', async () => {
  operations.previewInvite.mockResolvedValue({
    outcome: 'open',
    fixationName: 'Hikes',
    templateKey: 'trips',
    ownerName: 'Ben',
    role: 'editor',
  });
  operations.acceptInvite.mockResolvedValue({ outcome: 'joined', fixationId: 'hikes' });
  await launchApp(`/invite/${'a'.repeat(21)}`);
  await pressControl('Accept');
  expect(screen.getByText(/Up the ridge/)).toBeVisible();
});

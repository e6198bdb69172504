import {
  applyChange,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
} from '../phones/support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { KIND_RULES } from '@/lib/domain/log-kinds/registry';
import { logKindSchema } from '@/lib/schemas/logType';
import { listDocuments, writeDocument } from '../phones/support/fakeFirestore';
import { operations } from '../phones/support/fakeFunctions';
import { LOG_TYPES } from '../phones/support/journalData';
import { pickDateTime } from '../phones/support/pickers';

function openWithKind(screenName: 'design' | 'log', kind: string) {
  writeDocument('fixations/hikes', {
    logTypes: LOG_TYPES.filter((logType) => logType.kind === kind),
  });
  return launchApp(`/fixations/hikes/${screenName}`);
}

async function saveMoment() {
  await pressControl('Save');
  return listDocuments('moments').at(-1);
}

describe('settings', () => {
  async function saveDesign() {
    await pressControl('Save');
    return operations.updateLogTypes.mock.lastCall[0].logTypes;
  }

  test.each(logKindSchema.options)('%s can be added and labelled', async (kind) => {
    await openWithKind('design', 'note');
    await pressControl('Add log type');
    await applyChange(() => fireEvent.press(screen.getByLabelText(KIND_RULES[kind].title)));
    await enterText('Label', 'Extra');
    expect((await saveDesign()).at(-1)).toMatchObject({ kind, label: 'Extra' });
  });

  test.each([
    ['count', 'Summits', 'Unit', 'tops', { unit: 'tops' }],
    ['checklist', 'Packing', 'Item 1', 'Rope', { presetItems: ['Rope'] }],
    ['choice', 'Weather', 'Option 2', 'Snow', { options: [{ id: 'sun' }, { label: 'Snow' }] }],
    ['number', 'Distance', 'Maximum', '42,2', { max: 42.2 }],
  ])('%s saves its settings', async (kind, label, setting, text, expectedConfig) => {
    await openWithKind('design', kind);
    await pressControl(`Edit ${label}`);
    await enterText(setting, text);
    expect(await saveDesign()).toMatchObject([{ config: expectedConfig }]);
  });
});

describe('inputs', () => {
  test('note formats the selected text', async () => {
    await openWithKind('log', 'note');
    await enterText('Story', 'A steep climb');
    fireEvent(screen.getByLabelText('Story'), 'selectionChange', {
      nativeEvent: { selection: { start: 2, end: 7 } },
    });
    await pressControl('Bold');
    expect((await saveMoment()).values).toEqual({ note: 'A **steep** climb' });
  });

  test('rating takes a star', async () => {
    await openWithKind('log', 'rating');
    await pressControl('3 stars', 'radio');
    expect((await saveMoment()).values).toEqual({ rating: 3 });
  });

  test('timer keeps running while the app is closed', async () => {
    await openWithKind('log', 'timer');
    await pressControl('Start');
    jest.setSystemTime(Date.now() + 25 * 60_000);
    await relaunchApp('/fixations/hikes/log');
    await pressControl('Stop');
    expect(Math.round((await saveMoment()).values.timer / 60)).toBe(25);
  });

  test('count steps up from a typed value', async () => {
    await openWithKind('log', 'count');
    await enterText('Summits', '4');
    await pressControl('Increase Summits');
    expect((await saveMoment()).values).toEqual({ count: 5 });
  });

  test('flashcard takes a front and a back', async () => {
    await openWithKind('log', 'flashcard');
    await pressControl('Add card');
    await enterText('Front of card 1', 'Tal');
    await enterText('Back of card 1', 'Valley');
    expect((await saveMoment()).values.flashcard).toMatchObject([{ front: 'Tal', back: 'Valley' }]);
  });

  test('checklist checks a preset item', async () => {
    await openWithKind('log', 'checklist');
    await pressControl('Map', 'checkbox');
    expect((await saveMoment()).values).toEqual({ checklist: [{ text: 'Map', checked: true }] });
  });

  test('choice takes an option', async () => {
    await openWithKind('log', 'choice');
    await pressControl('Rainy', 'radio');
    expect((await saveMoment()).values).toEqual({ choice: ['rain'] });
  });

  test("date takes the picker's local day", async () => {
    await openWithKind('log', 'date');
    await pickDateTime('Next hike', '2026-08-31T23:30');
    expect((await saveMoment()).values).toEqual({ date: '2026-08-31' });
  });

  test('number accepts a decimal comma', async () => {
    await openWithKind('log', 'number');
    await enterText('Distance', '3,4');
    expect((await saveMoment()).values).toEqual({ number: 3.4 });
  });

  test("the pickers backdate a moment in the device's time zone", async () => {
    await openWithKind('log', 'rating');
    await pressControl('3 stars', 'radio');
    await pickDateTime('Moment date', '2026-05-31T12:00');
    await pickDateTime('Moment time', '2026-06-17T21:30');
    expect(await saveMoment()).toMatchObject({
      day: '2026-05-31',
      timeZone: 'America/New_York',
      occurredAt: Date.parse('2026-05-31T21:30:00-04:00'),
    });
  });

  describe('media, after the camera permission is denied', () => {
    beforeEach(async () => {
      await launchApp('/fixations/hikes/log');
      requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
      await pressControl('Take photo');
    });

    test('explains it and links to Settings', async () => {
      expect(screen.getByText(/needs access to your camera/)).toBeVisible();
      await pressControl('Open Settings');
      expect(Linking.openSettings).toHaveBeenCalled();
    });

    test('does not prevent a moment without media', async () => {
      await enterText('Story', 'No photo today');
      expect((await saveMoment()).values).toEqual({ note: 'No photo today' });
    });
  });
});

test('the media input removes a video from a moment', async () => {
  await launchApp('/moments/ridge/edit');
  await pressControl('Remove video 2');
  expect((await saveMoment()).mediaIds).toEqual(['summit']);
});

describe('displays', () => {
  /** A carousel draws its pages once it has been measured. */
  function measureCarousel(positionText: string) {
    const event = { nativeEvent: { layout: { width: 350, height: 260 } } };
    return applyChange(() => fireEvent(screen.getAllByText(positionText).at(-1), 'layout', event));
  }

  beforeEach(() => launchApp('/moments/ridge'));

  test.each([
    ['note', 'Up the ridge at dawn, by this route'],
    ['timer', '1 h 30 min'],
    ['count', '2 peaks'],
    ['flashcard', 'Gipfel'],
    ['choice', 'Sunny'],
    ['date', /July? 4, 2026/],
    ['number', '12.5 km'],
  ])('%s shows its value', (_kind, expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    ['rating', '4 stars'],
    ['checklist', 'Done'],
  ])('%s names its value for screen readers', (_kind, name) => {
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test("note opens a link in the system's browser", async () => {
    await pressControl('this route', 'link');
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/route');
  });

  test('media opens a photo full screen', async () => {
    await measureCarousel('1 / 2');
    await pressControl('View photo 1 full screen');
    await measureCarousel('1 / 2');
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('media plays a video', async () => {
    const player = {
      status: 'readyToPlay',
      currentTime: 0,
      play: jest.fn(),
      addListener: () => ({ remove: jest.fn() }),
    };
    useVideoPlayer.mockReturnValue(player);
    await measureCarousel('1 / 2');
    await pressControl('Next');
    await pressControl('Play video 2');
    await measureCarousel('2 / 2');
    expect(useVideoPlayer).toHaveBeenCalledWith('https://media.example/stream');
    expect(player.play).toHaveBeenCalled();
  });
});

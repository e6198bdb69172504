import { DEV_MARKERS, findDevSources, findMarkers, listSources } from './support/inspectBuild';
import { BUILD_TIMEOUT_MS, runBuild } from './support/runBuild';

const APP_MARKER = 'Forgot password';

let warnings;

beforeAll(async () => {
  warnings = await runBuild('phones');
}, BUILD_TIMEOUT_MS);

test('a build with no settings prints one warning that names them', () => {
  expect(warnings).toEqual([
    expect.stringMatching(/EXPO_PUBLIC_FIREBASE_API_KEY.*EXPO_PUBLIC_APP_URL/),
  ]);
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const buildDirectory = `dist/phones/_expo/static/js/${platform}`;

  test("holds the app's modules and none from dev/", () => {
    expect(listSources(buildDirectory)).toContain('/src/startApp.ts');
    expect(findDevSources(buildDirectory)).toEqual([]);
  });

  test('omits an unused component of a library that the app uses', () => {
    const sources = listSources(buildDirectory).join('\n');
    expect(sources).toContain('react-native-calendars/src/calendar/');
    expect(sources).not.toContain('react-native-calendars/src/agenda/');
  });

  test("holds the app's strings and none from dev/", () => {
    expect(findMarkers(buildDirectory, [APP_MARKER, ...DEV_MARKERS])).toEqual([APP_MARKER]);
  });
});

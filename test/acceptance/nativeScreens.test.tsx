import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { renderRouter } from 'expo-router/testing-library';
import { colorScheme } from 'nativewind';
import { BackHandler, StyleSheet } from 'react-native';

import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import { TvRoot } from '@/components/tv/TvRoot';
import * as text from '@/components/ui/text';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { PALETTES } from '@/lib/theme/palette';

import { registerNativeStyles } from '../registerNativeStyles';
import { WorkoutDriver } from '../WorkoutDriver';

const LAYOUT_EVENT = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };

// expo-router's testing library installs a Reanimated mock that has no `css`.
jest.dontMock('react-native-reanimated');
// expo-router's config plugin passes its options to the app in `extra.router`.
jest.mock('expo-constants', () => {
  const { expo } = jest.requireActual('../../app.json');
  const [, options] = expo.plugins.find(([name]: string[]) => name === 'expo-router');
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { expoConfig: { ...expo, extra: { router: options } } } };
});

let driver: WorkoutDriver;
let backListeners: (() => unknown)[];

beforeEach(async () => {
  jest.useFakeTimers();
  registerNativeStyles();
  driver = await WorkoutDriver.createDriver();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener as () => unknown);
    return { remove: () => void (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  // NativeWind reports a remounting "upgrade" through console.log.
  for (const method of ['log', 'warn', 'error'] as const) jest.spyOn(console, method).mockImplementation();
});

afterEach(() => {
  const calls = [console.log, console.warn, console.error].flatMap((method) => jest.mocked(method).mock.calls);
  jest.restoreAllMocks();
  expect(calls).toEqual([]);
});

function findHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Settles queries and layout, then checks what only a phone would get wrong. */
async function flushUpdates() {
  for (let passCount = 0; passCount < 3; passCount += 1) {
    await act(async () => {
      await driver.phone.flushPromises();
      await jest.advanceTimersByTimeAsync(1);
    });
    act(() => findHostElements().forEach(({ props }) => props.onLayout?.(LAYOUT_EVENT)));
  }
  const elements = findHostElements();
  const unresolvedClassNames = elements
    .flatMap(({ props }) => props.className ?? props.contentContainerClassName ?? [])
    .filter((className) => !className.startsWith('lucide'));
  const stringsOutsideText = elements
    .filter(({ type }) => String(type) !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  const nestedControls = elements
    .filter(({ props }) => props.accessible)
    .flatMap((parent) =>
      parent.findAll((child) => child !== parent && typeof child.type === 'string' && child.props.onClick),
    )
    .map(({ props }) => props.accessibilityLabel);
  expect({ unresolvedClassNames, stringsOutsideText, nestedControls }).toEqual({
    unresolvedClassNames: [],
    stringsOutsideText: [],
    nestedControls: [],
  });
}

async function renderApp(initialUrl = '/') {
  const { runtime } = driver.phone;
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  await flushUpdates();
  return app;
}

async function renderTv() {
  render(<TvRoot runtime={driver.phone.runtime} />);
  await flushUpdates();
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function pressAndroidBack() {
  act(() => void backListeners.some((listener) => listener()));
  await flushUpdates();
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function activatePro() {
  await driver.phone.services.billing.activateSubscription();
  await driver.phone.flushPromises();
}

test('records a workout, corrects it and finds it in each History view', async () => {
  await activatePro();
  await driver.phone.runtime.settings.saveState({ backgroundAnim: 'zone' });
  await renderApp();
  await pressControl('Start workout');
  await act(() => driver.runSeconds(70));
  expect(screen.getByText('143')).toBeOnTheScreen();
  await pressControl('Lap');
  await pressControl('Next screen');
  await pressControl('Pause');
  await act(() => driver.runSeconds(1));
  await pressControl('Resume');
  await pressAndroidBack();
  await pressControl(/^Open workout/);

  fireEvent(screen.getByRole('button', { name: 'Finish' }), 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await flushUpdates();
  expectHeading('Summary');
  expect(screen.getByRole('img', { name: /^Heart rate chart/ })).toBeOnTheScreen();

  await pressControl(/Correct workout/);
  fireEvent.changeText(screen.getByLabelText('Distance'), '0,25');
  await pressControl('Save correction');
  await pressControl(/^Save to/);
  await pressControl('Save');
  expectHeading('Workout');
  await pressAndroidBack();
  expectHeading('This week');

  await pressControl('History');
  expect(screen.getByRole('button', { name: /Distance 0.25 kilometres/ })).toBeOnTheScreen();
  await pressControl('Calendar', 'radio');
  expect(screen.getByRole('radio', { name: /today, 1 workout/ })).toBeChecked();
  await pressControl('Trends', 'radio');
  expectHeading('Weekly distance');
});

test.each([
  ['/devices', 'Treadmills'],
  ['/settings', 'Subscription'],
  ['/layouts', 'Built in'],
  ['/layouts/new', 'New screen'],
  ['/tv', 'Preview'],
  ['/zones', 'Heart-rate zones'],
  ['/upgrade', 'You have Stillmile Pro'],
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
  ['/workouts/missing', 'This workout isn’t here'],
  ['/missing', 'This link doesn’t open anything'],
  ['/_sitemap', 'This link doesn’t open anything'],
])('opens %s at a cold start, with Home behind it', async (url, heading) => {
  await activatePro();
  const app = await renderApp(url);
  expectHeading(heading);

  await pressAndroidBack();
  expect(app.getPathname()).toBe('/');
});

test('keeps one Activity when the lock screen links to it', async () => {
  const listenerSpy = jest.spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'addEventListener');
  const app = await renderApp();
  async function openLink(url: string) {
    await act(async () => listenerSpy.mock.lastCall![1]({ url }));
    await flushUpdates();
  }
  await pressControl('Start workout');
  await openLink('stillmile://activity');
  await act(async () => driver.phone.services.externalDisplay.setState({ isConnected: true }));
  await pressControl('TV dashboard');
  await openLink('stillmile://activity');
  expect(app.getPathname()).toBe('/activity');

  await pressControl('Minimise workout');
  expect(app.getPathname()).toBe('/');
});

test('offers recovery when the lock screen links to a killed app', async () => {
  startWorkout(driver.phone.runtime);
  await driver.runSeconds(20);
  await driver.phone.launchApp();
  await renderApp('/activity');

  expectHeading('Unfinished workout');
});

test('purchases Pro', async () => {
  await renderApp('/upgrade');
  await pressControl('Purchase');

  expect(screen.getByText(/Stillmile Pro is on/)).toBeOnTheScreen();
});

test('resolves the colour tokens of both schemes, also in a dialog', async () => {
  await renderApp('/settings');
  await pressControl(/Maximum heart rate/);

  for (const scheme of ['dark', 'light'] as const) {
    act(() => {
      colorScheme.set(scheme);
      driver.phone.services.system.state.setState({ colorScheme: scheme });
    });
    const { foreground, background, mutedForeground } = PALETTES[scheme];
    const { props } = screen.getByLabelText('Beats per minute');
    expect(screen.getByRole('heading', { name: 'Maximum heart rate' })).toHaveStyle({
      color: foreground.toLowerCase(),
    });
    expect(props).toMatchObject({
      placeholderTextColor: mutedForeground,
      style: { backgroundColor: background.toLowerCase() },
    });
    expect(StyleSheet.flatten(props.style).lineHeight).toBeUndefined();
  }
});

test('announces the error of a field', async () => {
  await renderApp('/settings');
  await pressControl(/Maximum heart rate/);
  fireEvent.changeText(screen.getByLabelText('Beats per minute'), '');
  await pressControl('Save');

  expect(driver.phone.services.system.announcements).toEqual(['Enter a number']);
});

test.each([
  [/Maximum heart rate/, 'Beats per minute'],
  [/Heart-rate zones/, 'Zone 1 starts at'],
])('asks before Android Back discards an edit in %s', async (rowName, fieldLabel) => {
  await activatePro();
  await renderApp('/settings');
  await pressControl(rowName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), '45');

  await pressAndroidBack();
  expectHeading('Discard your changes?');
  await pressAndroidBack();
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('45');

  await pressAndroidBack();
  await pressControl('Discard');
  expectHeading('Settings');
});

test.each(['/activity', '/', 'TV'])('keeps recording through a render error in %s', async (target) => {
  startWorkout(driver.phone.runtime);
  await (target === 'TV' ? renderTv() : renderApp(target));
  const { Text } = text;
  const textSpy = jest.spyOn(text, 'Text').mockImplementation((props) => {
    if (String(props.children).includes('0:05')) throw new Error('Text failed to render');
    return <Text {...props} />;
  });

  await act(() => driver.runSeconds(5));
  expect(screen.getByText(/^Couldn’t show/)).toBeOnTheScreen();
  expect(screen.queryByText(/failed/)).toBeNull();
  expect(driver.getLiveWorkout()).toMatchObject({ state: 'recording', durationSec: 5 });
  jest.mocked(console.error).mockClear();
  if (target === 'TV') return;

  textSpy.mockRestore();
  await pressControl('Retry');
  expect(screen.getAllByText(/0:05/)).not.toHaveLength(0);
});

test('renders the TV with no provider of the phone', async () => {
  await renderTv();
  expect(screen.getByText('Ready when you are')).toBeOnTheScreen();

  await act(async () => {
    startWorkout(driver.phone.runtime);
    await driver.runSeconds(5);
  });
  await flushUpdates();
  expect(screen.getByText('143')).toBeOnTheScreen();

  await act(() => driver.finishWorkout());
  await flushUpdates();
  expect(screen.getByText('Workout complete')).toBeOnTheScreen();
});

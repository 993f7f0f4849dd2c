import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Alert, AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createDevRig } from '@/dev/createDevRig';
import { FakeBluetoothMidi } from '@/dev/FakeBluetoothMidi';
import { MemoryRecoveryFiles, MemoryStorage } from '@/dev/MemoryStorage';
import { nodeCrypto } from '@/dev/nodeCrypto';
import { ServicesContext } from '@/src/context/services';
import { getWorkspace } from '@/src/context/workspace';
import { appLifecycle } from '@/src/services/appLifecycle';
import type { Services } from '@/src/services/Services';
import { systemClock } from '@/src/services/systemClock';
import { systemFiles } from '@/src/services/systemFiles';
import { createWriterLock } from '@/src/services/writerLock';

export const IS_IOS = Platform.OS === 'ios';

type TestElement = typeof screen.root;

interface ToolbarItem {
  title?: string;
  accessibilityLabel?: string;
  disabled?: boolean;
  buttonId?: string;
  menuId?: string;
  menu?: { items: ToolbarItem[] };
}

export function createPhone(storage = new MemoryStorage()) {
  const clock = { ...systemClock, timerResolutionMs: 0, yieldToEventLoop: async () => {} };
  const rig = createDevRig(clock);
  const services: Services = {
    midi: rig.transport,
    bluetooth: new FakeBluetoothMidi(rig.transport, clock),
    storage,
    recoveryFiles: new MemoryRecoveryFiles(),
    writerLock: createWriterLock('test'),
    files: systemFiles,
    crypto: nodeCrypto,
    clock,
    lifecycle: appLifecycle,
    appVersion: '1.0.0',
  };
  return { rig, storage, services, workspace: getWorkspace(services) };
}

let linkListener: (event: { url: string }) => Promise<void>;

/** Sets the latest URL that the system gave the app, without a link event. */
export function setSystemUrl(url: string | null) {
  jest.requireMock('expo-linking').getLinkingURL = () => url;
}

export async function launchApp(services: Services, launchUrl: string | null = null) {
  setSystemUrl(launchUrl);
  jest.requireMock('expo-linking').addEventListener = (_type: string, listener: typeof linkListener) => {
    linkListener = listener;
    return { remove() {} };
  };
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  renderRouter('./app', {
    // Without a location, the router reads the launch URL from the system, as it does on a phone.
    initialUrl: null as never,
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <ServicesContext value={services}>{children}</ServicesContext>
      </GestureHandlerRootView>
    ),
  });
  await advanceTime(0);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openSystemLink(url: string) {
  setSystemUrl(url);
  await act(async () => void linkListener({ url }));
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

export async function expectText(text: string | RegExp) {
  await screen.findAllByText(text, { exact: false });
}

export async function pressText(text: string | RegExp) {
  const element = await waitFor(() => {
    const match = screen.getAllByText(text).at(-1);
    expect(match).toBeEnabled();
    return match as TestElement;
  });
  await act(async () => void fireEvent.press(element));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function listNativeViews(viewName: RegExp): TestElement[] {
  return screen.UNSAFE_root.findAll(
    ({ type }: TestElement) => typeof type === 'string' && viewName.test(type),
  );
}

/** Lists the route names of the root stack, from the bottom up. */
export function listRootRoutes(): string[] {
  return listNativeViews(/^RNS(Modal)?Screen$/).flatMap(
    ({ props }) => /^(\(tabs\)|review|sheet|hex)/.exec(props.screenId)?.[0] ?? [],
  );
}

/** Presses a header action, or one item of its menu. iOS draws both natively; Android uses buttons and a sheet. */
export async function pressHeaderAction(title: string, label: string, menuItemLabel?: string) {
  const header = listNativeViews(/^RNSScreenStackHeaderConfig$/).find(({ props }) => props.title === title);
  if (!header) throw new Error(`No header has the title "${title}"`);
  if (!IS_IOS) {
    const [button] = header.findAll(({ props }: TestElement) => props.accessibilityLabel === label);
    await act(async () => void fireEvent.press(button));
    if (menuItemLabel) await pressText(menuItemLabel);
    return;
  }
  const { headerLeftBarButtonItems = [], headerRightBarButtonItems = [], ...handlers } = header.props;
  const items: ToolbarItem[] = [...headerLeftBarButtonItems, ...headerRightBarButtonItems];
  const button = items.find(({ accessibilityLabel }) => accessibilityLabel === label);
  const item = menuItemLabel
    ? button?.menu?.items.find((menuItem) => menuItem.title === menuItemLabel)
    : button;
  if (!item || item.disabled) throw new Error(`The toolbar has no enabled item "${menuItemLabel ?? label}"`);
  const handlePress = menuItemLabel
    ? handlers.onPressHeaderBarButtonMenuItem
    : handlers.onPressHeaderBarButtonItem;
  await act(async () => void handlePress({ nativeEvent: item }));
}

/** Reports a downward swipe as react-native-screens does: only iOS honours preventNativeDismiss. */
export async function swipeDownModal() {
  const { props } = listNativeViews(/^RNS(Modal)?Screen$/).findLast(
    (view) => view.props.screenId,
  ) as TestElement;
  if (!IS_IOS && props.stackPresentation !== 'formSheet') return;
  const handleSwipe =
    IS_IOS && props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  await act(async () => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Leaves the topmost modal by the system's means: a swipe on iOS, the Back button on Android. */
export async function leaveModal() {
  await (IS_IOS ? swipeDownModal() : pressAndroidBack());
}

export async function answerAlert(expectedTitle: string, buttonText: string) {
  const alert = jest.mocked(Alert.alert);
  expect(alert.mock.calls.map(([title]) => title)).toEqual([expectedTitle]);
  const button = alert.mock.calls[0][2]?.find(({ text }) => text === buttonText);
  if (!button) throw new Error(`The alert has no button "${buttonText}"`);
  alert.mockClear();
  await act(async () => button.onPress?.());
}

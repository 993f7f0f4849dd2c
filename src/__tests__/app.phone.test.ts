import { act, screen } from 'expo-router/testing-library';
import { File, Paths } from 'expo-file-system';
import { type Href, router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Alert, AppState } from 'react-native';
import { prepareRouteVisits } from '@/dev/fixtures/routeVisits';
import { openSheet } from '@/src/components/overlays/openSheet';
import { dismissToast } from '@/src/context/toast';
import {
  advanceTime,
  answerAlert,
  createPhone,
  expectText,
  launchApp,
  leaveModal,
  listRootRoutes,
  openSystemLink,
  IS_IOS,
  pressAndroidBack,
  pressHeaderAction,
  pressText,
  setAppState,
  setSystemUrl,
  swipeDownModal,
  typeText,
} from './phoneDriver';
import { BANK, createPhoneWithSet, launchOnScreen } from './phoneFixtures';

jest.mock('expo-sharing');

const consoleError = jest.spyOn(console, 'error');
// Jest has no native scroll view, which Reanimated reports for each sortable list.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
jest.spyOn(Alert, 'alert').mockImplementation(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  dismissToast();
  AppState.currentState = 'active';
});
afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn.mock.calls.filter(([text]) => !/animatedRef is not initialized/.test(text))).toEqual([]);
});

describe('routes', () => {
  it('renders every route that a link can open', async () => {
    const { services, workspace } = createPhone();
    await workspace.open();
    const visits = await prepareRouteVisits(workspace);
    await launchApp(services);
    for (const { url, expectedText } of visits) {
      await act(async () => router.navigate(url as Href));
      expect(screen).toHavePathname(url.split('?')[0]);
      await expectText(expectedText);
      if (router.canDismiss()) await act(async () => router.dismiss());
    }
  });

  it('renders a capture', async () => {
    const { services, rig } = createPhone();
    await launchApp(services, 'sevenbit://monitor');
    await expectText('Simulated DX7');
    await act(async () => rig.instruments.dx7.device.inject(BANK));
    await advanceTime(3000);
    await pressText('DX7 32-voice bank');
    await expectText('WARM PAD');
    expect(screen).toHaveSegments(['(tabs)', '(monitor)', 'capture', '[id]']);
  });

  it('leaves Review for the result of an instrument backup', async () => {
    await launchApp(createPhone().services);
    await act(async () => router.navigate('/instrument-backup?instrumentId=yamaha-tx81z'));
    await pressText('Back up…');
    await expectText('To Simulated TX81Z');
    await pressText('Confirm and send');
    await advanceTime(30_000);
    expect(screen).toHavePathname('/instrument-backup-result');
    await expectText('TX81Z');
    expect(listRootRoutes()).toEqual(['(tabs)']);
  });
});

describe('header actions', () => {
  it('follow the state of the screen', async () => {
    const { getState } = await launchOnScreen('entry');
    await pressHeaderAction('Friday bank', 'Add to favourites');
    expect(getState().entries[0].favourite).toBe(true);
    await pressHeaderAction('Friday bank', 'Remove from favourites');
    expect(getState().entries[0].favourite).toBe(false);
  });

  it('start a selection, which Done ends on iOS and Back on Android', async () => {
    await launchApp((await createPhoneWithSet()).services);
    await pressHeaderAction('Library', 'Select');
    await expectText('Add to set');
    await (IS_IOS ? pressHeaderAction('0 selected', 'Done') : pressAndroidBack());
    expect(screen.queryByText('Add to set')).toBeNull();
  });

  it('share an entry from the menu', async () => {
    await launchOnScreen('entry');
    await pressHeaderAction('Friday bank', 'More', 'Share as .syx');
    await advanceTime(1000);
    const [[uri]] = jest.mocked(shareAsync).mock.calls;
    expect(await new File(uri).bytes()).toEqual(BANK);
  });

  it('delete an entry only when the alert is confirmed', async () => {
    const { getState } = await launchOnScreen('entry');
    await pressHeaderAction('Friday bank', 'More', 'Delete');
    await answerAlert('Delete “Friday bank”?', 'Cancel');
    expect(getState().entries).toHaveLength(1);
    await pressHeaderAction('Friday bank', 'More', 'Delete');
    await answerAlert('Delete “Friday bank”?', 'Delete');
    expect(getState().entries).toEqual([]);
    expect(screen).toHavePathname('/');
  });
});

describe('sheets', () => {
  it('return typed text without asking to discard it', async () => {
    const { getState, setId } = await launchOnScreen('set');
    await pressHeaderAction('Encore', 'More', 'Rename');
    await typeText('Name', 'Second half');
    await pressText('Rename');
    expect(Alert.alert).not.toHaveBeenCalled();
    expect(getState().sendSets[0].name).toBe('Second half');
    expect(screen).toHavePathname(`/set/${setId}`);
  });

  it('keep typed text until the user agrees to discard it', async () => {
    const { getState } = await launchOnScreen('set');
    await pressHeaderAction('Encore', 'More', 'Rename');
    await typeText('Name', 'Second half');
    await leaveModal();
    await answerAlert('Discard your changes?', 'Keep editing');
    await swipeDownModal();
    expect(screen.getByDisplayValue('Second half')).toBeOnTheScreen();

    jest.mocked(Alert.alert).mockClear();
    await leaveModal();
    await answerAlert('Discard your changes?', 'Discard');
    expect(listRootRoutes()).toEqual(['(tabs)']);
    expect(getState().sendSets[0].name).toBe('Encore');
  });

  it('ignore a close call that follows a swipe', async () => {
    const { setId } = await launchOnScreen('set');
    const renderContent = jest.fn();
    const handleResult = jest.fn();
    await act(async () => void openSheet({ title: 'Slow work', renderContent }).then(handleResult));
    await swipeDownModal();
    await act(async () => renderContent.mock.lastCall[0]('late result'));
    expect(handleResult.mock.calls).toEqual([[undefined]]);
    expect(screen).toHavePathname(`/set/${setId}`);
  });

  it('nest, and close one at a time by a swipe or a choice', async () => {
    const { getState } = await launchOnScreen('set');
    await pressText('Friday bank');
    await pressText(/Simulated DX7/);
    expect(listRootRoutes()).toEqual(['(tabs)', 'sheet', 'sheet']);
    await swipeDownModal();
    expect(listRootRoutes()).toEqual(['(tabs)', 'sheet']);
    expect(getState().sendSets[0].items[0].destinationId).toBeNull();

    await pressText(/Simulated DX7/);
    await pressText('Simulated TX81Z');
    expect(getState().sendSets[0].items[0].destinationId).toContain('TX81Z');
    await pressText('Open the entry');
    await expectText('WARM PAD');
    expect(listRootRoutes()).toEqual(['(tabs)']);
  });
});

describe('the hex editor', () => {
  it('takes hardware keys, asks before it closes, and opens the saved copy', async () => {
    const { getState } = await launchOnScreen('entry');
    await pressHeaderAction('Friday bank', 'More', 'Edit hex');
    const keyInput = await screen.findByDisplayValue(/^_+$/, { includeHiddenElements: true });
    await act(async () => keyInput.props.onChangeText(`${keyInput.props.defaultValue}7`));
    await pressHeaderAction('Edit hex', 'Close');
    await answerAlert('Discard your edits?', 'Keep editing');
    await pressHeaderAction('Edit hex', 'Save copy');
    await pressText('Save');
    await expectText('Saved as a new entry.');
    expect(screen).toHavePathname(`/entry/${getState().entries[1].id}`);
    expect(listRootRoutes()).toEqual(['(tabs)']);
  });
});

describe('links', () => {
  it('open Review from a cold start, and send nothing', async () => {
    const { services, setId, getSentBytes } = await createPhoneWithSet();
    await launchApp(services, `sevenbit://review?setId=${setId}&confirm=true`);
    await advanceTime(60_000);
    expect(screen.getByText('Confirm and send')).toBeEnabled();
    await pressHeaderAction('Review transfer', 'Close');
    expect(screen).toHavePathname('/');
    expect(getSentBytes()).toHaveLength(0);
  });

  it('are followed when they arrive while the library is still opening', async () => {
    const { storage, setId } = await createPhoneWithSet();
    const { services } = createPhone(storage);
    services.writerLock.tryAcquire = () => new Promise((resolve) => setTimeout(() => resolve(true), 500));
    await launchApp(services);
    await openSystemLink(`sevenbit://review?setId=${setId}`);
    await advanceTime(1000);
    await expectText('Confirm and send');
    expect(listRootRoutes()).toEqual(['(tabs)', 'review']);
  });

  it('are followed when they arrive before the router listens', async () => {
    const { services, setId } = await createPhoneWithSet();
    await launchApp(services);
    setSystemUrl(`sevenbit://review?setId=${setId}`);
    await advanceTime(1000);
    await expectText('Confirm and send');
  });

  it('are followed after an unknown link started the app', async () => {
    const { services, entryId } = await createPhoneWithSet();
    await launchApp(services, 'sevenbit://no-such-page');
    await openSystemLink(`sevenbit://entry/${entryId}`);
    await expectText('WARM PAD');
  });

  it('close Review and its sheet instead of stacking a second set of tabs', async () => {
    const { entryId } = await launchOnScreen('review');
    await pressText('Change');
    await openSystemLink(`sevenbit://entry/${entryId}`);
    expect(screen).toHavePathname(`/entry/${entryId}`);
    expect(listRootRoutes()).toEqual(['(tabs)']);
  });

  it('import a file that starts the app', async () => {
    const { services, workspace } = createPhone();
    const file = new File(Paths.cache, '100% pads #2.syx');
    file.write(BANK);
    await launchApp(services, file.uri);
    await advanceTime(1000);
    await expectText('WARM PAD');
    expect(workspace.store.getState().entries.map(({ name }) => name)).toEqual(['100% pads #2']);
  });
});

describe('a transfer', () => {
  it('runs to its receipt although the user tries to leave Review', async () => {
    const { getSentBytes, getState } = await launchOnScreen('review');
    await pressText('Change');
    await pressText('Loopback cable');
    await expectText('To Loopback cable');
    await pressText('Confirm and send');
    await advanceTime(400);
    await leaveModal();
    await expectText('A transfer is running');
    await advanceTime(5000);
    expect(getSentBytes()).toEqual(BANK);
    expect(getState().receipts).toMatchObject([{ outcome: 'completed' }]);
    await pressText('Done');
    expect(listRootRoutes()).toEqual(['(tabs)']);
  });

  it('ends in the background without a timer, which Android pauses there', async () => {
    const { getSentBytes, getState } = await launchOnScreen('review');
    await pressText('Confirm and send');
    await advanceTime(400);
    const expectedBytes = Uint8Array.of(...getSentBytes(), 0xf0, 0xf7);
    await setAppState('background');
    expect(getState().receipts).toMatchObject([{ outcome: 'cancelled' }]);
    await setAppState('active');
    await advanceTime(5000);
    expect(getSentBytes()).toEqual(expectedBytes);
  });
});

import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { useCaptures, useMonitor } from '@/src/context/monitor';
import { usePorts } from '@/src/context/ports';
import { useIsWideScreen } from '@/src/hooks/useIsWideScreen';
import { isAccessFailure } from '@/src/midi/portDirectory';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { CaptureActions } from './CaptureActions';
import { CaptureGuide } from './CaptureGuide';
import { CaptureList } from './CaptureList';
import { MonitorBanners } from './MonitorBanners';
import { SourcesCard } from './SourcesCard';
import { useCaptureSelection } from './useCaptureSelection';

function confirmClearing(unsavedCount: number): Promise<boolean> {
  return confirmAction({
    title: 'Clear the Monitor?',
    message: `You will lose ${formatCount(unsavedCount, 'capture')} that you have not saved to the library.`,
    confirmLabel: 'Clear',
    destructive: true,
  });
}

function NoMidiScreen(): ReactElement {
  return (
    <Screen title="Monitor">
      <MidiAccessBanner />
      <EmptyState
        icon="monitor"
        title="Nothing to listen to"
        message="With MIDI, dumps from your instruments appear here. The samples show what they look like."
        actions={[{ label: 'Open samples', onPress: () => router.push('/samples', { withAnchor: true }) }]}
      />
    </Screen>
  );
}

function ActiveMonitorScreen(): ReactElement {
  const { history } = useMonitor();
  const captures = useCaptures();
  const selection = useCaptureSelection(captures);
  const isWide = useIsWideScreen();
  const accessStatus = usePorts().status;
  const isEmpty = captures.length === 0;
  if (isEmpty && isAccessFailure(accessStatus)) return <NoMidiScreen />;

  async function clearCaptures(): Promise<void> {
    const unsavedCount = captures.filter(({ isSaved }) => !isSaved).length;
    if (unsavedCount > 0 && !(await confirmClearing(unsavedCount))) return;
    history.removeCaptures(captures);
    selection.resetSelection();
  }

  const status = (
    <>
      <MonitorBanners />
      <SourcesCard isCompact={!isWide && !isEmpty} />
    </>
  );
  const guide = isEmpty && <CaptureGuide />;
  return (
    <Screen
      wide
      title="Monitor"
      scroll={false}
      leftAction={{ label: 'Clear', disabled: isEmpty, onPress: clearCaptures }}
      rightActions={[{ label: 'Request', onPress: () => router.push('/requests') }]}
      footer={
        isEmpty ? (
          <Button
            grow
            variant="primary"
            label="Back up an instrument"
            onPress={() => router.push('/instrument-backup')}
          />
        ) : (
          <CaptureActions captures={selection.captures} onSaved={selection.resetSelection} />
        )
      }
    >
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.statusColumn}>
            <ScreenScroll>{status}</ScreenScroll>
          </View>
        )}
        <View style={layoutStyles.grow}>
          <CaptureList
            captures={captures}
            selection={selection}
            header={
              isWide ? (
                guide
              ) : (
                <>
                  {status}
                  {guide}
                </>
              )
            }
          />
        </View>
      </View>
    </Screen>
  );
}

/** On phones this screen is mounted at launch, and must not request MIDI access before it is shown. */
export function MonitorScreen(): ReactElement {
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(() => setHasBeenFocused(true));
  return hasBeenFocused ? <ActiveMonitorScreen /> : <Screen title="Monitor">{null}</Screen>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  statusColumn: { width: '40%', marginRight: -spacing.screen },
});

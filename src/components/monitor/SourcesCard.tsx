import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { CheckRow, Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useMonitor } from '@/src/context/monitor';
import { usePorts } from '@/src/context/ports';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { findBusiestSource, type SourceActivityState } from '@/src/midi/monitor/sourceActivity';
import { matchesPortKey, type ConnectedPort } from '@/src/midi/portKeys';
import type { ActivityKind } from '@/src/midi/SourceReader';
import { formatCount, formatInteger } from '@/src/sysex/quantities';

/** A longer checklist would push the captures off a phone's screen. */
const MAX_FIXED_SOURCE_COUNT = 3;
/** A bar for a shorter message would only flicker. */
const MIN_PROGRESS_BAR_BYTES = 2000;

const ACTIVITY_LABELS: Record<ActivityKind, string> = {
  sysex: 'Receiving',
  notes: 'Notes arriving',
  controls: 'Controls arriving',
  clock: 'Clock only',
  other: 'Signal, no notes',
};

function describeActivity({ kind, pendingByteCount, expectedByteCount }: SourceActivityState): string {
  if (pendingByteCount === 0) return ACTIVITY_LABELS[kind];
  if (expectedByteCount === null) return `Receiving ${formatCount(pendingByteCount, 'byte')}`;
  return `Receiving ${formatInteger(pendingByteCount)} of ${formatCount(expectedByteCount, 'byte')}`;
}

function ActivityLabel({ sources }: { sources: readonly ConnectedPort[] }): ReactElement {
  const { activityStore } = useMonitor();
  const source = useStore(activityStore, (states) => findBusiestSource(sources, states));
  const activity = useStore(activityStore, (states) => source && states.get(source.id));
  if (!source || !activity)
    return <StatusLabel tone="secondary" icon="dot" label={sources.length > 0 ? 'Quiet' : 'Off'} />;
  const { pendingByteCount, expectedByteCount } = activity;
  const suffix = sources.length > 1 && pendingByteCount === 0 ? ` · ${source.label}` : '';
  return (
    <>
      <StatusLabel tone="success" icon="dot" label={describeActivity(activity) + suffix} />
      {expectedByteCount !== null && expectedByteCount >= MIN_PROGRESS_BAR_BYTES && (
        <ProgressBar label={`Dump from ${source.label}`} fraction={pendingByteCount / expectedByteCount} />
      )}
    </>
  );
}

function SourceRow({ source, isSelected }: { source: ConnectedPort; isSelected: boolean }): ReactElement {
  const workspace = useWorkspace();
  const status = useStore(useMonitor().store, (state) => state.sourceStatuses.get(source.id));

  function setSelected(checked: boolean): void {
    void workspace.updatePreferences(({ ignoredSourceIds }) => ({
      ignoredSourceIds: checked
        ? ignoredSourceIds.filter((key) => !matchesPortKey(key, source))
        : [...ignoredSourceIds, source.key],
    }));
  }

  return (
    <CheckRow title={source.label} checked={isSelected} onChange={setSelected}>
      {status === 'failed' ? (
        <StatusLabel tone="error" label="Cannot be opened. Close other MIDI apps, or reconnect it." />
      ) : (
        <ActivityLabel sources={isSelected ? [source] : []} />
      )}
    </CheckRow>
  );
}

/** The source checklist. With isCompact, a long one starts as a single summary row. */
export function SourcesCard({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { status, sources } = usePorts();
  const ignoredKeys = useWorkspaceState((state) => state.preferences.ignoredSourceIds);
  const [isExpanded, setIsExpanded] = useState(false);
  if (status === 'idle' || status === 'requesting') {
    return (
      <Card title="Sources">
        <Row
          title="Waiting for MIDI access…"
          detail="If you are asked, allow Sevenbit to use MIDI devices."
        />
      </Card>
    );
  }
  if (status !== 'ready') return null;

  const selectedSources = sources.filter((source) => !ignoredKeys.some((key) => matchesPortKey(key, source)));
  const isCollapsible = isCompact && sources.length > MAX_FIXED_SOURCE_COUNT;
  return (
    <Card title="Sources" accessory={selectedSources.length > 0 ? 'Listening' : 'Not listening'}>
      {sources.length === 0 && (
        <Row
          title="Nothing is connected"
          detail="Plug in a MIDI interface or a USB instrument, or open Connections."
          onPress={() => router.push('/connections', { withAnchor: true })}
        />
      )}
      {isCollapsible && (
        <Row
          title={`${selectedSources.length} of ${formatCount(sources.length, 'source')}`}
          expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {!isExpanded && <ActivityLabel sources={selectedSources} />}
        </Row>
      )}
      {(!isCollapsible || isExpanded) &&
        sources.map((source) => (
          <SourceRow key={source.id} source={source} isSelected={selectedSources.includes(source)} />
        ))}
    </Card>
  );
}

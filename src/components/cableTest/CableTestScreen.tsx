import { useState, type ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button, type ButtonAction } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Screen } from '@/src/components/common/Screen';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { PortRow } from '@/src/components/ports/PortRow';
import { usePorts } from '@/src/context/ports';
import { showToast } from '@/src/context/toast';
import { useOpenReview } from '@/src/context/transfer';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { findReplySources, getOnlyPortKey, getPortKeyName, resolveDestination } from '@/src/midi/portKeys';
import {
  createCableTestRequest,
  findSlowerPacing,
  type CableTestResult,
} from '@/src/transfer/checks/cableTest';
import {
  arePacingSettingsEqual,
  findPacingProfile,
  STANDARD_PACING,
  type PacingSettings,
} from '@/src/transfer/pacing';
import { CableTestResultCard } from './CableTestResultCard';

export function CableTestScreen(): ReactElement {
  const workspace = useWorkspace();
  const profiles = useWorkspaceState((state) => state.profiles);
  const { sources, destinations } = usePorts();
  const openReview = useOpenReview();
  const [chosenDestinationId, setDestinationId] = useState<string | null>(null);
  const [chosenSourceId, setSourceId] = useState<string | null>(null);
  const [latestResult, setLatestResult] = useState<CableTestResult | null>(null);

  const destinationId = chosenDestinationId ?? getOnlyPortKey(destinations);
  const resolution = resolveDestination(destinationId ?? '', destinations);
  const replySources = resolution.status === 'connected' ? findReplySources(resolution.port, sources) : [];
  const sourceId = chosenSourceId ?? getOnlyPortKey(replySources);
  const destinationName = getPortKeyName(destinationId ?? '');
  const profile = findPacingProfile(profiles, destinationName);
  const isResultCurrent =
    latestResult?.destinationId === destinationId && latestResult?.sourceId === sourceId;
  const result = isResultCurrent ? latestResult : null;

  function chooseDestination(chosenId: string): void {
    setDestinationId(chosenId);
    setSourceId(null);
  }

  function showResult(testResult: CableTestResult): void {
    setDestinationId(testResult.destinationId);
    setSourceId(testResult.sourceId);
    setLatestResult(testResult);
  }

  function reviewTest(pacing: PacingSettings | undefined): void {
    if (!destinationId || !sourceId) return;
    openReview({
      ...createCableTestRequest({ destinationId, sourceId, pacing }, showResult),
      nextScreen: { href: '/cable-test', label: 'Show the result' },
    });
  }

  function saveProfile(pacing: PacingSettings): void {
    void workspace.saveProfile({ ...pacing, destinationName });
    showToast({ kind: 'success', message: `Transfers to ${destinationName} now use this speed.` });
  }

  function listResultActions({ verdict, pacing = STANDARD_PACING }: CableTestResult): ButtonAction[] {
    const slowerPacing = findSlowerPacing(pacing);
    if (verdict === 'failed' && slowerPacing)
      return [{ label: 'Retest slower…', onPress: () => reviewTest(slowerPacing) }];
    if (verdict !== 'passed' || arePacingSettingsEqual(pacing, profile ?? STANDARD_PACING)) return [];
    return [{ label: 'Save as pacing profile', onPress: () => saveProfile(pacing) }];
  }

  return (
    <Screen
      title="Cable test"
      footer={
        <Button
          grow
          variant="primary"
          label={result ? 'Test again…' : 'Start test…'}
          disabled={!destinationId || !sourceId}
          onPress={() => reviewTest(profile)}
        />
      }
    >
      <MidiAccessBanner />
      {result ? (
        <CableTestResultCard result={result} actions={listResultActions(result)} />
      ) : (
        <Card padded title="Before you start">
          <AppText>
            Connect the interface’s MIDI OUT to its own MIDI IN, with no instrument in between.
          </AppText>
          <AppText variant="detail">
            Some interfaces play notes well and lose bytes in long messages. Sevenbit sends test messages of
            growing size, and reports the first byte that is lost or changed.
          </AppText>
        </Card>
      )}
      <Card title="Send to">
        <PortRow portKey={destinationId} onChange={chooseDestination} />
      </Card>
      <Card title="Listen on">
        <PortRow direction="source" portKey={sourceId} onChange={setSourceId} />
      </Card>
    </Screen>
  );
}

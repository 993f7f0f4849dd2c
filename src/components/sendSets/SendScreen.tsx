import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card, CardBand, CardSegment } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { usePortDirectory } from '@/src/context/ports';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import type { SendSet } from '@/src/workspace/entities';
import { promptSendSetName } from './promptSendSetName';
import { resolveItems } from './sendSetItems';

function openSendSet(id: string): void {
  router.navigate({ pathname: '/set/[id]', params: { id } });
}

function SendSetStatus({ sendSet }: { sendSet: SendSet }): ReactElement | null {
  const entriesById = useWorkspaceState((state) => state.entriesById);
  const directory = usePortDirectory();
  const { status, destinations } = useStore(directory.store);
  // On phones this tab is mounted at launch, when MIDI is not needed yet.
  const needsPorts = useIsFocused() && sendSet.items.length > 0;
  useEffect(() => {
    if (needsPorts) void directory.requestAccess();
  }, [directory, needsPorts]);

  if (status !== 'ready' || sendSet.items.length === 0) return null;
  const problems = new Set(
    resolveItems(sendSet, entriesById, destinations).flatMap(({ problem }) => problem ?? []),
  );
  if (problems.size === 0) return <StatusLabel icon="dot" tone="success" label="Connected" />;
  return (
    <StatusLabel
      tone="warning"
      label={problems.size === 1 ? [...problems][0] : `${problems.size} things to check`}
    />
  );
}

function SendSetRow({ sendSet }: { sendSet: SendSet }): ReactElement {
  const { id, name, items } = sendSet;
  return (
    <Row
      title={name}
      onPress={() => openSendSet(id)}
      trailing={
        items.length > 0 && (
          <Button
            variant="plain"
            label="Review"
            accessibilityLabel={`Review ${name}`}
            onPress={() => router.navigate({ pathname: '/review', params: { setId: id } })}
          />
        )
      }
    >
      <View style={layoutStyles.wrapRow}>
        <AppText variant="detail">{formatCount(items.length, 'item')}</AppText>
        <SendSetStatus sendSet={sendSet} />
      </View>
    </Row>
  );
}

export function SendScreen(): ReactElement {
  const workspace = useWorkspace();
  const sendSets = useWorkspaceState((state) => state.sendSets);
  const receiptCount = useWorkspaceState((state) => state.receipts.length);

  async function createSet(): Promise<void> {
    const name = await promptSendSetName();
    if (name) openSendSet((await workspace.createSendSet({ name })).id);
  }

  return (
    <Screen
      title="Send"
      scroll={false}
      footer={<Button grow variant="primary" label="New send set" onPress={createSet} />}
    >
      <ScreenList
        footer={
          <Card>
            <Row
              icon="note"
              title="Audition"
              detail="Test a destination with a note"
              onPress={() => router.navigate('/audition')}
            />
            <Row
              icon="receipt"
              title="Receipts"
              detail="What was sent, where and when"
              value={receiptCount > 0 ? formatInteger(receiptCount) : undefined}
              onPress={() => router.navigate('/receipts')}
            />
          </Card>
        }
        data={[...sendSets].reverse()}
        keyExtractor={(sendSet) => sendSet.id}
        ListEmptyComponent={
          <EmptyState
            icon="sendSet"
            title="No send sets yet"
            message="A send set loads several instruments, in order, with one confirmation."
          />
        }
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <CardBand title="Send sets" accessory={formatCount(sendSets.length, 'set')} />}
            <CardSegment isLast={index === sendSets.length - 1}>
              <SendSetRow sendSet={item} />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}

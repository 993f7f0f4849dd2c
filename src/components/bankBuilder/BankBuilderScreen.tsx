import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { openMenu } from '@/src/components/overlays/openMenu';
import { useEntry, useWorkspaceState } from '@/src/context/workspace';
import { countEmptySlots, countFilledSlots, createBankDraft } from '@/src/workspace/banks/bankDraft';
import { BankSummary } from './BankSummary';
import { SlotGrid } from './SlotGrid';
import { useBankActions } from './useBankActions';
import { useSlotActions } from './useSlotActions';

const EMPTY_DRAFT = createBankDraft('dx7');

/** `sourceEntryId` names an entry whose voices start a new draft. */
export function BankBuilderScreen({ sourceEntryId }: { sourceEntryId?: string }): ReactElement {
  const draft = useWorkspaceState((state) => state.bankDraft ?? EMPTY_DRAFT);
  const sourceEntry = useEntry(sourceEntryId);
  const bankActions = useBankActions(draft);
  const slotActions = useSlotActions(draft);
  const isFull = countEmptySlots(draft) === 0;

  const consumeSourceEntry = useEffectEvent(() => {
    if (!sourceEntry) return;
    // Without the parameter, a reload continues the draft instead of starting it again.
    router.setParams({ entryId: undefined });
    void bankActions.startFromEntry(sourceEntry);
  });
  useEffect(() => consumeSourceEntry(), [sourceEntryId]);

  if (sourceEntryId && !sourceEntry) return <MissingScreen subject="entry" />;

  const openBankMenu = (): Promise<void> =>
    openMenu('Bank builder', [
      { label: 'Start from a bank', icon: 'bank', onPress: bankActions.pickBank },
      { label: 'Add favourites', icon: 'star', disabled: isFull, onPress: bankActions.addFavourites },
      {
        label: 'Fill the rest with INIT VOICE',
        icon: 'add',
        disabled: isFull,
        onPress: bankActions.fillEmptySlots,
      },
      {
        label: 'Clear all slots',
        icon: 'delete',
        destructive: true,
        disabled: countFilledSlots(draft) === 0,
        onPress: bankActions.clearBank,
      },
    ]);

  return (
    <Screen
      title="Bank builder"
      scroll={false}
      rightActions={[{ label: 'More', icon: 'more', onPress: openBankMenu }]}
      footer={
        <>
          <Button
            grow
            variant={isFull ? 'secondary' : 'primary'}
            label="Add voices"
            disabled={isFull}
            onPress={slotActions.pickVoices}
          />
          <Button
            grow
            variant="primary"
            label="Save bank"
            disabled={!isFull}
            onPress={bankActions.saveBank}
          />
        </>
      }
    >
      <SlotGrid
        header={<BankSummary draft={draft} actions={bankActions} />}
        slots={draft.slots}
        onPressSlot={slotActions.openSlot}
        onMoveSlot={slotActions.moveVoice}
      />
    </Screen>
  );
}

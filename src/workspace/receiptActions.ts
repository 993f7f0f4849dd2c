import { MAX_RECEIPT_COUNT, receiptSchema, summarizeReceipt, type Receipt } from '@/src/transfer/types';
import type { StoredReceipt } from './entities';
import type { ContentStore } from './storage/ContentStore';
import { MissingContentError } from './storage/errors';
import type { ReceiptActions } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

export async function addReceiptDetails(content: ContentStore, receipt: Receipt): Promise<StoredReceipt> {
  const validReceipt = receiptSchema.parse(receipt);
  const recordHash = await content.addText('receiptDetails', JSON.stringify(validReceipt));
  return { ...summarizeReceipt(validReceipt), recordHash };
}

/** Resolves to null if the details were lost. */
export async function loadReceiptDetails(
  content: ContentStore,
  { recordHash }: StoredReceipt,
): Promise<Receipt | null> {
  const text = (await content.packStores.receiptDetails.readRecords([recordHash])).get(recordHash);
  return text === undefined ? null : (JSON.parse(text) as Receipt);
}

export function prependReceipt(receipts: readonly StoredReceipt[], receipt: StoredReceipt): StoredReceipt[] {
  return [receipt, ...receipts.filter(({ id }) => id !== receipt.id)].slice(0, MAX_RECEIPT_COUNT);
}

export function createReceiptActions(core: WorkspaceCore): ReceiptActions {
  const actions: ReceiptActions = {
    async saveRunningMarker(marker) {
      await core.withContent(async () => {
        core.setState({ runningMarker: await addReceiptDetails(core.content, marker) });
      });
      if (await core.saveState()) return;
      core.setState({ runningMarker: null });
      throw new Error(`The running marker was not stored: ${core.getState().writeError}`);
    },

    async saveReceipt(receipt) {
      await core.withContent(async () => {
        const storedReceipt = await addReceiptDetails(core.content, receipt);
        core.setState({
          runningMarker: null,
          receipts: prependReceipt(core.getState().receipts, storedReceipt),
        });
      });
      await core.saveState();
    },

    async saveReadBack(receiptId, readBack) {
      const receipt = await actions.loadReceipt(receiptId);
      if (!receipt) return;
      await core.withContent(async () => {
        const updated = await addReceiptDetails(core.content, { ...receipt, readBack });
        core.setState({
          receipts: core.getState().receipts.map((stored) => (stored.id === receiptId ? updated : stored)),
        });
      });
      await core.saveState();
    },

    async loadReceipt(receiptId) {
      const storedReceipt = core.getState().receipts.find(({ id }) => id === receiptId);
      if (!storedReceipt) return null;
      const receipt = await core.withContent(() => loadReceiptDetails(core.content, storedReceipt));
      if (!receipt) throw new MissingContentError(receiptId);
      return receipt;
    },
  };
  return actions;
}

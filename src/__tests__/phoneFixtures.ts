import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildNewEntry } from '@/dev/fixtures/workspace';
import { getPortDirectory } from '@/src/context/ports';
import { createPhone, launchApp } from './phoneDriver';

export const BANK = buildDx7Bank({ names: ['WARM PAD'] });

/** Stores one bank, and a set that sends it to the simulated DX7. */
export async function createPhoneWithSet() {
  const phone = createPhone();
  const { workspace, services } = phone;
  await workspace.open();
  const directory = getPortDirectory(services);
  await directory.requestAccess();
  const port = directory.store.getState().destinations.find(({ label }) => label === 'Simulated DX7');
  const entry = await workspace.addEntry(buildNewEntry('Friday bank', BANK));
  const items = [{ entryId: entry.id }];
  const sendSet = await workspace.createSendSet({ name: 'Encore', defaultDestinationId: port?.key, items });
  const getSentBytes = () => joinMessages(phone.rig.transport.sendLog.map(({ bytes }) => bytes));
  return { ...phone, entryId: entry.id, setId: sendSet.id, getSentBytes, getState: workspace.store.getState };
}

export async function launchOnScreen(name: 'entry' | 'set' | 'review') {
  const phone = await createPhoneWithSet();
  const paths = {
    entry: `entry/${phone.entryId}`,
    set: `set/${phone.setId}`,
    review: `review?setId=${phone.setId}`,
  };
  await launchApp(phone.services, `sevenbit://${paths[name]}`);
  return phone;
}

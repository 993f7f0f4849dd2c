import { expect, type Locator } from '@playwright/test';
import type { DevRig } from '@/dev/createDevRig';
import type { CableFault } from '@/dev/FakeCable';
import type { AppDriver } from './AppDriver';

type InstrumentName = keyof DevRig['instruments'];

export function getCaptureRows(app: AppDriver): Locator {
  return app.page.getByTestId('capture-row').filter({ visible: true });
}

/** Starts a dump on a simulated instrument once the Monitor listens to it. */
export async function transmitPanelDump({ page }: AppDriver, instrumentName: InstrumentName) {
  await page.waitForFunction((name) => {
    const { transport, instruments } = sevenbitDev.rig;
    return transport.openPortIds.has(instruments[name].device.sourceId);
  }, instrumentName);
  await page.evaluate((name) => sevenbitDev.rig.instruments[name].transmitPanelDump(), instrumentName);
}

export async function setCableFault(
  { page }: AppDriver,
  portName: string,
  cable: 'outputCable' | 'inputCable',
  fault: CableFault | null,
) {
  await page.evaluate(
    (values) => {
      sevenbitDev.rig.transport.devices.find(({ name }) => name === values.portName)![values.cable].fault =
        values.fault;
    },
    { portName, cable, fault },
  );
}

/** Goes from the Monitor to the Review of a backup of a simulated instrument. */
export async function reviewInstrumentBackup(app: AppDriver, instrumentName: string) {
  await app.pressButton(/^Back up an instrument/);
  await app.getButton(instrumentName).first().click();
  await app.pressButton('Back up…');
  await expect(app.getButton('Confirm and send')).toBeEnabled();
}

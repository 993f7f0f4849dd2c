import type { Services } from '@/src/services/Services';
import type { Workspace } from '@/src/workspace/Workspace';
import type { DevRig } from './createDevRig';
import type { FakeBluetoothMidi } from './FakeBluetoothMidi';
import type { RouteVisit } from './fixtures/routeVisits';

/** Options that a browser test sets before the app starts. */
export interface DevOptions {
  /** How many times faster than real time the app's clock and the simulated cables run. */
  clockSpeed?: number;
}

/** What the development entry exposes to browser tests and to the console. */
export interface DevHandle {
  rig: DevRig;
  bluetooth: FakeBluetoothMidi;
  services: Services;
  workspace: Workspace;
  prepareRouteVisits(workspace: Workspace): Promise<RouteVisit[]>;
}

declare global {
  var sevenbitDevOptions: DevOptions | undefined;
  var sevenbitDev: DevHandle;
}

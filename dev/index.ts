// Fast Refresh in a browser requires this to be the first import.
import '@expo/metro-runtime';
import { createElement } from 'react';
import { getWorkspace } from '@/src/context/workspace';
import { registerApp } from '@/src/registerApp';
import { createDeviceServices } from '@/src/services/createDeviceServices';
import type { Services } from '@/src/services/Services';
import { createAcceleratedClock } from './clocks/createAcceleratedClock';
import { createDevRig } from './createDevRig';
import { DevPanel } from './DevPanel';
import { FakeBluetoothMidi } from './FakeBluetoothMidi';
import { prepareRouteVisits } from './fixtures/routeVisits';

const deviceServices = createDeviceServices('sevenbit-dev');
const clock = createAcceleratedClock(deviceServices.clock, globalThis.sevenbitDevOptions?.clockSpeed ?? 1);
const rig = createDevRig(clock);
const bluetooth = new FakeBluetoothMidi(rig.transport, clock);
const services: Services = { ...deviceServices, clock, midi: rig.transport, bluetooth };

globalThis.sevenbitDev = { rig, bluetooth, services, workspace: getWorkspace(services), prepareRouteVisits };
registerApp(services, createElement(DevPanel, { rig }));

import type { Clock } from '@/src/midi/Clock';
import type { MidiCapabilities } from '@/src/midi/MidiTransport';
import type { CableFault } from './FakeCable';
import type { FakeDeviceOptions, FakeMidiDevice } from './FakeMidiDevice';
import { FakeMidiTransport } from './FakeMidiTransport';
import { SimulatedDeepMind12 } from './instruments/SimulatedDeepMind12';
import { SimulatedDx7 } from './instruments/SimulatedDx7';
import { SimulatedProphet08 } from './instruments/SimulatedProphet08';
import { SimulatedRefaceDx } from './instruments/SimulatedRefaceDx';
import { SimulatedTx81z } from './instruments/SimulatedTx81z';

/** Assign it to a device's `outputCable.fault` or `inputCable.fault`. Requests are short enough to pass. */
export const DROPPED_BYTE_FAULT: CableFault = { type: 'drop', byteOffset: 30 };

export interface DevRig {
  transport: FakeMidiTransport;
  instruments: {
    dx7: SimulatedDx7;
    tx81z: SimulatedTx81z;
    refaceDx: SimulatedRefaceDx;
    prophet08: SimulatedProphet08;
    deepMind12: SimulatedDeepMind12;
  };
  loopback: FakeMidiDevice;
}

/** Adds an interface whose output is wired to its own input. */
export function addLoopbackDevice(transport: FakeMidiTransport, options: FakeDeviceOptions): FakeMidiDevice {
  const device = transport.addDevice(options);
  if (transport.capabilities.supportsFragments) device.onWireBytes((bytes) => device.inject(bytes));
  else device.onWireMessage((bytes) => device.inject(bytes));
  return device;
}

/** Creates a fake transport with five simulated instruments and a loopback cable, each on its own ports. */
export function createDevRig(clock: Clock, capabilities?: Partial<MidiCapabilities>): DevRig {
  const transport = new FakeMidiTransport(clock, capabilities);
  const addDevice = (model: string): FakeMidiDevice => transport.addDevice({ name: `Simulated ${model}` });
  return {
    transport,
    instruments: {
      dx7: new SimulatedDx7(addDevice('DX7'), clock),
      tx81z: new SimulatedTx81z(addDevice('TX81Z'), clock),
      refaceDx: new SimulatedRefaceDx(addDevice('reface DX'), clock),
      prophet08: new SimulatedProphet08(addDevice("Prophet '08"), clock),
      deepMind12: new SimulatedDeepMind12(addDevice('DeepMind 12'), clock),
    },
    loopback: addLoopbackDevice(transport, { name: 'Loopback cable' }),
  };
}

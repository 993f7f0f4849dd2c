import type { Clock } from '@/src/midi/Clock';
import type { FakeMidiDevice } from '../FakeMidiDevice';

const REPLY_DELAY_MS = 15;

/** Hardware behind a FakeMidiDevice. Subclasses share no code with src/sysex, which they are used to test. */
export abstract class SimulatedInstrument {
  readonly device: FakeMidiDevice;
  /** The MIDI channel, which is also the device number: 1 to 16. */
  channel = 1;
  private readonly clock: Clock;

  constructor(device: FakeMidiDevice, clock: Clock) {
    this.device = device;
    this.clock = clock;
    device.onWireMessage((message) => {
      if (message[0] === 0xc0 + this.channel - 1) this.handleProgramChange(message[1]);
      else if (message[0] === 0xf0 && message[message.length - 1] === 0xf7) this.handleSysex(message);
    });
  }

  /** Sends the dump that a player would start on the front panel. */
  abstract transmitPanelDump(): void;

  protected abstract handleSysex(message: Uint8Array): void;

  protected handleProgramChange(_program: number): void {}

  protected transmitMessages(messages: Uint8Array[]): void {
    this.clock.setTimer(() => messages.forEach((message) => this.device.transmit(message)), REPLY_DELAY_MS);
  }
}

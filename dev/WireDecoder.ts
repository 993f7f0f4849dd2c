/** A SysEx or channel message as the far end of a cable sees it. An interrupted SysEx message lacks F7. */
export interface WireMessage {
  bytes: Uint8Array;
  startMs: number;
  endMs: number;
}

function getChannelMessageLength(status: number): number {
  return status >= 0xc0 && status < 0xe0 ? 2 : 3;
}

/** The MIDI receiver of simulated hardware. It shares no code with the app's parser, which it is used to test. */
export class WireDecoder {
  private pendingBytes: number[] = [];
  private startMs = 0;
  private endMs = 0;

  /** Returns the messages that end in bytes, whose first byte starts at startMs. */
  decode(bytes: Uint8Array, startMs: number, msPerByte: number): WireMessage[] {
    const messages: WireMessage[] = [];
    bytes.forEach((byte, index) => {
      if (byte >= 0xf8) return;
      if (byte >= 0x80 && byte !== 0xf7) {
        if (this.pendingBytes.length > 0) messages.push(this.takeMessage());
        this.startMs = startMs + index * msPerByte;
      } else if (this.pendingBytes.length === 0) {
        return;
      }
      const length = this.pendingBytes.push(byte);
      this.endMs = startMs + (index + 1) * msPerByte;
      const status = this.pendingBytes[0];
      const isComplete = status === 0xf0 ? byte === 0xf7 : length === getChannelMessageLength(status);
      if (isComplete) messages.push(this.takeMessage());
    });
    return messages;
  }

  private takeMessage(): WireMessage {
    const message = { bytes: Uint8Array.from(this.pendingBytes), startMs: this.startMs, endMs: this.endMs };
    this.pendingBytes = [];
    return message;
  }
}

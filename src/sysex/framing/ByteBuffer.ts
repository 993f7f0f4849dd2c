const EMPTY_BYTES = new Uint8Array(0);
const MIN_CAPACITY = 256;

/** A byte sequence with amortised constant-time append. */
export class ByteBuffer {
  private storage = EMPTY_BYTES;
  private byteCount = 0;

  get length(): number {
    return this.byteCount;
  }

  appendBytes(bytes: ArrayLike<number>): void {
    this.reserveCapacity(bytes.length);
    this.storage.set(bytes, this.byteCount);
    this.byteCount += bytes.length;
  }

  appendByte(byte: number): void {
    this.reserveCapacity(1);
    this.storage[this.byteCount++] = byte;
  }

  /** Returns a view of the content, which is valid until the buffer changes. */
  peekBytes(): Uint8Array {
    return this.storage.subarray(0, this.byteCount);
  }

  /** Returns the content and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.storage.slice(0, this.byteCount);
    this.byteCount = 0;
    if (this.storage.length > MIN_CAPACITY) this.storage = EMPTY_BYTES;
    return bytes;
  }

  private reserveCapacity(addedByteCount: number): void {
    const requiredCapacity = this.byteCount + addedByteCount;
    if (requiredCapacity <= this.storage.length) return;
    const storage = new Uint8Array(Math.max(MIN_CAPACITY, requiredCapacity, this.storage.length * 2));
    storage.set(this.storage);
    this.storage = storage;
  }
}

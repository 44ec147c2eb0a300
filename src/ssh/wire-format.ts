/** Reads the integers and length-prefixed strings of RFC 4251. Throws `RangeError` past the end. */
export class WireReader {
  private offset = 0;

  constructor(private readonly data: Buffer) {}

  readBytes(byteCount: number): Buffer {
    const end = this.offset + byteCount;
    if (end > this.data.length) {
      throw new RangeError(
        `Field ends at offset=${end}, past length=${this.data.length}`,
      );
    }
    const bytes = this.data.subarray(this.offset, end);
    this.offset = end;
    return bytes;
  }

  readUint32(): number {
    return this.readBytes(4).readUInt32BE(0);
  }

  readString(): Buffer {
    return this.readBytes(this.readUint32());
  }
}

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

export function encodeString(value: string | Buffer): Buffer {
  const bytes = typeof value === 'string' ? Buffer.from(value) : value;
  return Buffer.concat([encodeUint32(bytes.length), bytes]);
}

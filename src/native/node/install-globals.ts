// Must load before mysql2 and ssh2, which inspect Buffer as they load.
import processPolyfill from 'process';
import {
  Buffer,
  bufferToString,
  install,
  stringToBuffer,
} from 'react-native-quick-crypto';

const NATIVE_ENCODINGS = ['utf8', 'latin1', 'ascii', 'hex', 'base64'];

function decodeRange(
  bytes: Uint8Array,
  encoding: string,
  start = 0,
  end = bytes.length,
): string {
  return bufferToString(
    bytes.buffer as ArrayBuffer,
    encoding,
    bytes.byteOffset + Math.max(start, 0),
    bytes.byteOffset + Math.min(end, bytes.length),
  );
}

/**
 * Adds Node's undocumented methods, such as `utf8Slice`, which ssh2 requires and mysql2 prefers.
 * They must be enumerable: mysql2's Packet.MockBuffer overrides them in a for-in loop.
 */
function installBufferMethods(): void {
  for (const encoding of NATIVE_ENCODINGS) {
    Object.assign(Buffer.prototype, {
      [`${encoding}Slice`](this: Buffer, start?: number, end?: number) {
        return decodeRange(this, encoding, start, end);
      },
      [`${encoding}Write`](
        this: Buffer,
        text: string,
        offset = 0,
        length = this.length - offset,
      ) {
        return this.write(text, offset, length, encoding);
      },
    });
  }
  // ssh2 creates views with this constructor.
  Object.defineProperty(Buffer, Symbol.species, { value: Buffer });
}

/** The polyfill converts in JavaScript, byte by byte. Every socket read, socket write and text cell takes these paths. */
function installNativeConversions(): void {
  const createFromValue = Buffer.from as (...args: unknown[]) => Buffer;
  const convertToString = Buffer.prototype.toString;

  Buffer.from = (value: unknown, encoding?: unknown, length?: unknown) =>
    encoding === 'base64' && typeof value === 'string'
      ? createFromValue(stringToBuffer(value, 'base64'))
      : createFromValue(value, encoding, length);

  Buffer.prototype.toString = function (encoding = 'utf8', start, end) {
    return NATIVE_ENCODINGS.includes(encoding)
      ? decodeRange(this, encoding, start, end)
      : convertToString.call(this, encoding, start, end);
  };
}

/** The `process` package, which streams use, schedules with a timer. A React Native timer can wait for the next frame. */
function installNextTick(): void {
  function nextTick(
    callback: (...args: unknown[]) => void,
    ...args: unknown[]
  ): void {
    queueMicrotask(() => callback(...args));
  }
  Object.assign(processPolyfill, { nextTick });
  Object.assign(process, { nextTick });
}

install();
installBufferMethods();
installNativeConversions();
installNextTick();

// Node's crypto with quick-crypto's known differences: its Buffer class, algorithm names and key parsing.
import { Buffer } from '@craftzdog/react-native-buffer';
import { Buffer as NodeBuffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

const originalsByProxy = new WeakMap();

function unwrapArgument(value) {
  return originalsByProxy.get(value) ?? value;
}

/** Makes `value`, and whatever its methods return, use the device's Buffer class. */
function wrapResult(value) {
  if (NodeBuffer.isBuffer(value)) {
    return Buffer.from(value);
  }
  if (!value || typeof value !== 'object' || ArrayBuffer.isView(value)) {
    return value;
  }
  const proxy = new Proxy(Object.create(value), {
    get(_target, name) {
      const member = value[name];
      if (typeof name === 'symbol') {
        return member;
      }
      return typeof member === 'function'
        ? (...args) => wrapResult(member.apply(value, args.map(unwrapArgument)))
        : wrapResult(member);
    },
  });
  originalsByProxy.set(proxy, value);
  return proxy;
}

export { Buffer };

export function install() {
  globalThis.Buffer = Buffer;
}

export function bufferToString(arrayBuffer, encoding, start, end) {
  return NodeBuffer.from(arrayBuffer).toString(encoding, start, end);
}

export function stringToBuffer(text, encoding) {
  return new Uint8Array(NodeBuffer.from(text, encoding)).buffer;
}

export default wrapResult({
  ...nodeCrypto,
  getCiphers: () => nodeCrypto.getCiphers().map(name => name.toUpperCase()),
  getHashes: () => ['MD5', 'SHA1', 'SHA2-256', 'SHA2-384', 'SHA2-512'],
  publicEncrypt: (options, data) =>
    nodeCrypto.publicEncrypt(
      typeof options.key === 'string'
        ? options
        : { ...options, format: 'der', type: 'spki' },
      data,
    ),
});

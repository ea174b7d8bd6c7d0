import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';

/** Excel on Windows saves CSV in its own code page, with no mark to say so. */
export function decode(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' });
}

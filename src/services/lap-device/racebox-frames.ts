const SYNC_BYTES = [0xb5, 0x62] as const;
const HEADER_LENGTH = 6;
const CHECKSUM_LENGTH = 2;
const MAX_PAYLOAD_LENGTH = 504;

export const RACEBOX_CLASS = 0xff;

export interface Frame {
  classId: number;
  messageId: number;
  payload: DataView;
}

/** Returns the 8-bit Fletcher checksum of `bytes`, with sum A in the low byte and B in the high. */
function calculateChecksum(bytes: Uint8Array): number {
  let sumA = 0;
  let sumB = 0;
  for (const byte of bytes) {
    sumA += byte;
    sumB += sumA;
  }
  return (sumA & 0xff) | ((sumB & 0xff) << 8);
}

export function encodeFrame(messageId: number, payload: ArrayLike<number> = []): Uint8Array {
  const checksumOffset = HEADER_LENGTH + payload.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set([...SYNC_BYTES, RACEBOX_CLASS, messageId]);
  view.setUint16(4, payload.length, true);
  bytes.set(payload, HEADER_LENGTH);
  view.setUint16(checksumOffset, calculateChecksum(bytes.subarray(2, checksumOffset)), true);
  return bytes;
}

/** Reassembles UBX frames from a byte stream that arrives in chunks of any size. */
export class FrameDecoder {
  /** The number of frames that were dropped for a wrong length or checksum. */
  errorCount = 0;

  private pendingBytes = new Uint8Array(0);

  /** Returns the frames that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): Frame[] {
    const bytes = new Uint8Array(this.pendingBytes.length + chunk.length);
    bytes.set(this.pendingBytes);
    bytes.set(chunk, this.pendingBytes.length);
    const view = new DataView(bytes.buffer);

    const frames: Frame[] = [];
    let offset = bytes.indexOf(SYNC_BYTES[0]);
    while (offset !== -1 && offset + HEADER_LENGTH <= bytes.length) {
      let nextOffset = offset + 1;
      if (bytes[offset + 1] === SYNC_BYTES[1]) {
        const payloadLength = view.getUint16(offset + 4, true);
        const checksumOffset = offset + HEADER_LENGTH + payloadLength;
        const isLengthValid = payloadLength <= MAX_PAYLOAD_LENGTH;
        if (isLengthValid && checksumOffset + CHECKSUM_LENGTH > bytes.length) break;
        if (
          isLengthValid &&
          view.getUint16(checksumOffset, true) ===
            calculateChecksum(bytes.subarray(offset + 2, checksumOffset))
        ) {
          frames.push({
            classId: view.getUint8(offset + 2),
            messageId: view.getUint8(offset + 3),
            payload: new DataView(bytes.buffer, offset + HEADER_LENGTH, payloadLength),
          });
          nextOffset = checksumOffset + CHECKSUM_LENGTH;
        } else {
          this.errorCount++;
        }
      }
      offset = bytes.indexOf(SYNC_BYTES[0], nextOffset);
    }
    this.pendingBytes = bytes.subarray(offset === -1 ? bytes.length : offset);
    return frames;
  }

  /** Ends the stream, and returns the frames that a corrupt length field was holding back. */
  flushFrames(): Frame[] {
    const frames: Frame[] = [];
    while (this.pendingBytes.length > 0) {
      this.pendingBytes = this.pendingBytes.subarray(1);
      frames.push(...this.decodeChunk(new Uint8Array(0)));
    }
    return frames;
  }
}

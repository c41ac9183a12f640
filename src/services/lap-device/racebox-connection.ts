import type { BluetoothTransport, ByteWriter, UartProfile } from './bluetooth-transport';
import { LapDeviceError, type LapDeviceFailure } from './lap-device-error';
import { type Frame, FrameDecoder } from './racebox-frames';
import { type Command, decodeMessage, encodeCommand, type Message } from './racebox-messages';

export const RACEBOX_UART: UartProfile = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

interface Exchange {
  onMessage: (message: Message) => void;
  onFailure: (failure: LapDeviceFailure) => void;
}

/** One connection to a RaceBox, which carries one command at a time. */
export class RaceBoxConnection {
  private readonly decoder = new FrameDecoder();
  private readonly controller = new AbortController();
  private write: ByteWriter | null = null;
  private exchange: Exchange | null = null;
  private failure: LapDeviceFailure | null = null;

  get corruptFrameCount(): number {
    return this.decoder.errorCount;
  }

  async open(transport: BluetoothTransport, id: string): Promise<void> {
    const listener = {
      onBytes: (bytes: Uint8Array) => this.dispatchFrames(this.decoder.decodeChunk(bytes)),
      onDisconnect: () => this.close('disconnected'),
    };
    try {
      this.write = await transport.connect(id, RACEBOX_UART, listener, this.controller.signal);
    } catch (error) {
      this.close('connectionFailed');
      throw error;
    }
  }

  /**
   * Sends `command` and passes each message to `getResult` until that returns a value. The
   * connection closes after `timeoutMs` without a message; live data is not a message.
   */
  request<Result>(
    command: Command,
    timeoutMs: number,
    getResult: (message: Message) => Result | undefined,
  ): Promise<Result> {
    const { write } = this;
    if (!write || this.failure !== null) {
      return Promise.reject(new LapDeviceError(this.failure ?? 'disconnected'));
    }

    return new Promise((resolve, reject) => {
      // Restarting a timer for each of 650 records a second would cost more than decoding them.
      let lastMessageMs = Date.now();
      const checkTimeout = (): void => {
        const remainingMs = lastMessageMs + timeoutMs - Date.now();
        if (remainingMs > 0) timer = setTimeout(checkTimeout, remainingMs);
        else this.close('timeout');
      };
      let timer = setTimeout(checkTimeout, timeoutMs);
      const endExchange = (): void => {
        clearTimeout(timer);
        this.exchange = null;
      };

      this.exchange = {
        onMessage(message) {
          lastMessageMs = Date.now();
          const result = getResult(message);
          if (result === undefined) return;
          endExchange();
          resolve(result);
        },
        onFailure(failure) {
          endExchange();
          reject(new LapDeviceError(failure));
        },
      };
      write(encodeCommand(command)).catch(() => this.close('disconnected'));
    });
  }

  /** Fails the pending request with `failure` and disconnects, after sending `lastCommand`. */
  close(failure: LapDeviceFailure, lastCommand?: Command): void {
    if (this.failure !== null) return;
    this.failure = failure;
    this.dispatchFrames(this.decoder.flushFrames());
    this.exchange?.onFailure(failure);

    if (this.write && lastCommand) {
      void Promise.allSettled([this.write(encodeCommand(lastCommand))]).then(() =>
        this.controller.abort(),
      );
    } else {
      this.controller.abort();
    }
  }

  private dispatchFrames(frames: readonly Frame[]): void {
    for (const frame of frames) {
      const message = decodeMessage(frame);
      if (message) this.exchange?.onMessage(message);
    }
  }
}

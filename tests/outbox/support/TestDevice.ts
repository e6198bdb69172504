import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createOutboxBackend } from '@/lib/data/outboxBackend';
import { createProcessLocks } from '@/lib/device/createProcessLocks';
import { AppError } from '@/lib/domain/errors';
import { createOutbox } from '@/lib/outbox/createOutbox';
import { createMemoryDisk } from '../../lib/outbox/support/memoryDisk';
import { connectClient } from './connectClient';

const NETWORK_METHODS = ['reserveMedia', 'releaseMedia', 'writeMoment', 'upload', 'getUrl'];
const ALLOCATING_METHODS = ['setItem', 'saveFile'];
const READ_METHODS = ['getAllKeys', 'getItem', 'readFile', 'listFiles', 'getUrl'];

/** The real outbox on an in-memory disk, with faults injected between it and its dependencies. */
export class TestDevice {
  disk = createMemoryDisk();
  isOffline = false;
  isDiskFull = false;
  /** The method name of each write so far, to the disk or to the server. */
  writeLog = [];
  /** Returns the fault to inject at a write, given its method name and its index in `writeLog`. */
  selectFault = () => null;
  outbox;
  #appProcess;
  #appExit;

  static async open(account) {
    const device = new TestDevice(account, await connectClient(account));
    await device.restartApp();
    return device;
  }

  constructor(account, client) {
    this.account = account;
    this.client = client;
  }

  get isKilled() {
    return this.#appProcess.signal.aborted;
  }

  /** Injects `fault` once, at the next call of `methodName`. */
  injectFault(fault, methodName) {
    this.selectFault = (calledName) => (calledName === methodName ? fault : null);
  }

  /** Settles as `task` does, or resolves when the app is killed, after which `task` never settles. */
  async runUntilKilled(task) {
    await Promise.race([task, this.#appExit]);
  }

  flushOutbox() {
    return this.runUntilKilled(this.outbox.flush());
  }

  async restartApp() {
    this.#killApp();
    this.#appProcess = new AbortController();
    this.#appExit = once(this.#appProcess.signal, 'abort');
    this.outbox = createOutbox({
      userId: this.account.id,
      storage: this.#interceptMethods(this.disk.storage),
      fileStore: this.#interceptMethods(this.disk.fileStore),
      backend: this.#interceptMethods(createOutboxBackend(this.client)),
      mediaStore: this.#interceptMethods(this.client.mediaStore),
      locks: createProcessLocks(),
      createId: randomUUID,
    });
    await this.outbox.loaded;
  }

  /** Ends every fault and sends what is queued. */
  async recoverAndFlush() {
    // An attempt that has already met the fault must end first, or it would postpone the flush.
    await this.flushOutbox();
    Object.assign(this, { isOffline: false, isDiskFull: false, selectFault: () => null });
    if (this.isKilled) await this.restartApp();
    await this.flushOutbox();
  }

  async close() {
    this.#killApp();
    await this.client.disconnect();
  }

  #killApp() {
    this.#appProcess?.abort();
    this.outbox?.close();
  }

  #interceptMethods(dependency) {
    const { signal } = this.#appProcess;
    return Object.fromEntries(
      Object.entries(dependency).map(([methodName, method]) => [
        methodName,
        (...args) => this.#interceptCall(signal, methodName, () => method(...args)),
      ]),
    );
  }

  #startFault(methodName) {
    const fault = this.selectFault(methodName, this.writeLog.length);
    this.writeLog.push(methodName);
    if (fault) this.selectFault = () => null;
    if (fault === 'killed') this.#killApp();
    if (fault === 'connection lost') this.isOffline = true;
    if (fault === 'storage full') this.isDiskFull = true;
    return fault;
  }

  async #interceptCall(signal, methodName, callMethod) {
    const isWrite = !signal.aborted && !READ_METHODS.includes(methodName);
    const fault = isWrite ? this.#startFault(methodName) : null;
    // A killed process runs no error handler, so its calls never settle.
    if (signal.aborted) return new Promise(() => undefined);
    const usesNetwork = NETWORK_METHODS.includes(methodName);
    if (this.isOffline && usesNetwork) throw new AppError('unreachable');
    if (this.isDiskFull && ALLOCATING_METHODS.includes(methodName))
      throw new AppError('device-full');

    const result = await callMethod();
    if (fault !== 'reply lost') return result;
    this.isOffline = usesNetwork;
    throw new AppError(usesNetwork ? 'unreachable' : 'device-full');
  }
}

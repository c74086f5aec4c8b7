import {AppProcess} from '../../../dev/AppProcess';
import type {FakeDevice} from '../../../dev/fakes/createFakeDevice';

type Methods = Record<string, (...args: unknown[]) => unknown>;

const NEVER = new Promise<never>(() => {});

/** A copy of `port` whose methods `names` run only while `mayRun` returns true. */
function guardMethods<Port extends object>(
  port: Port,
  names: (keyof Port & string)[],
  mayRun: () => boolean,
  refuse: () => unknown,
): Port {
  const guardedPort = Object.create(port);
  for (const name of names) {
    guardedPort[name] = (...args: unknown[]) =>
      mayRun() ? (port as Methods)[name](...args) : refuse();
  }
  return guardedPort;
}

function throwProcessDeath(): never {
  throw new Error('The process is dead');
}

/**
 * A phone whose app can die between any two writes. JavaScript cannot be halted there, so the dead
 * process runs on until `launch` or `kill`, and none of its writes has an effect.
 */
export class FaultyPhone {
  private process: AppProcess | null = null;
  private budget = {remainingWriteCount: Infinity, isDead: true};

  constructor(readonly device: FakeDevice) {}

  get services() {
    if (this.process === null) {
      throw new Error('The app is not running');
    }
    return this.process.services;
  }

  get isDead() {
    return this.budget.isDead;
  }

  /** Kills the running process first. The new one dies after `writeCount` writes. */
  launch(writeCount = Infinity) {
    this.kill();
    const budget = {remainingWriteCount: writeCount, isDead: false};
    const mayWrite = () => {
      budget.isDead ||= budget.remainingWriteCount-- <= 0;
      return !budget.isDead;
    };
    const {storage, files, secrets} = this.device;
    const removalGuarded = guardMethods(storage, ['remove', 'clearAll'], mayWrite, () => undefined);
    this.budget = budget;
    this.process = new AppProcess({
      ...this.device,
      storage: guardMethods(removalGuarded, ['set'], mayWrite, throwProcessDeath),
      files: guardMethods(
        files,
        ['appendBase64', 'rename', 'remove', 'removeAll'],
        mayWrite,
        () => NEVER,
      ),
      secrets: guardMethods(secrets, ['set', 'remove', 'clear'], mayWrite, () => NEVER),
    });
    this.process.start();
  }

  /** Counts writes to storage, files and secrets. */
  dieAfterWrites(writeCount: number) {
    this.budget.remainingWriteCount = writeCount;
  }

  die() {
    this.budget.isDead = true;
  }

  kill() {
    this.die();
    this.process?.kill();
    this.process = null;
  }
}

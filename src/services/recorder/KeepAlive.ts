import type {CoreServices} from '../CoreServices';

export type KeepAliveCore = Pick<CoreServices, 'backgroundTask' | 'keepAwake' | 't'>;

/** Keeps the screen on, and the process running when the driver locks the phone. */
export class KeepAlive {
  /** Orders the calls, so that a stop never overtakes the start before it. */
  private lastCall: Promise<void> = Promise.resolve();

  constructor(private readonly core: KeepAliveCore) {}

  /** Never rejects: without the background task the drive still records in the foreground. */
  acquire(): Promise<void> {
    const {backgroundTask, keepAwake, t} = this.core;
    keepAwake.activate();
    return this.enqueueCall(() =>
      backgroundTask.start({
        title: t('recorder.notificationTitle'),
        body: t('recorder.notificationBody'),
      }),
    );
  }

  release(): void {
    const {backgroundTask, keepAwake, t} = this.core;
    keepAwake.deactivate();
    this.enqueueCall(() =>
      backgroundTask.stop({title: t('recorder.finishedTitle'), body: t('recorder.finishedBody')}),
    );
  }

  private enqueueCall(call: () => Promise<void>): Promise<void> {
    this.lastCall = this.lastCall
      .then(call)
      .catch(error => console.warn('Could not start or stop the background task', error));
    return this.lastCall;
  }
}

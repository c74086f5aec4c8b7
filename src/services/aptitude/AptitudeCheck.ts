import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import {
  getStepDurationMs,
  INITIAL_FLOW,
  reduceFlow,
  type FlowEvent,
  type FlowState,
} from '../../domain/aptitude/checkFlow';
import type {RandomGenerator} from '../../domain/aptitude/rounds';
import {scoreCheck} from '../../domain/aptitude/scoring';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {Startable} from '../CoreServices';
import type {Services} from '../createServices';
import type {ReadonlyStore} from '../storage/persistedStore';
import {watchMovement} from './watchMovement';

const SPEED_TIMEOUT_MS = 5 * SECOND_MS;
/** One noisy fix indoors must not discard minutes of answers. */
const ABORT_FIX_COUNT = 2;

export type CheckState =
  | {
      status:
        'checkingSpeed' | 'speedUnknown' | 'blocked' | 'abortedByMovement' | 'abortedByLeaving';
    }
  | {status: 'running'; flow: FlowState}
  | {status: 'saveFailed'; result: AptitudeResult}
  | {status: 'saved'; resultId: string; hasSharingFailed: boolean};

type CheckServices = Pick<
  Services,
  'aptitudeResults' | 'clock' | 'keepAwake' | 'lifecycle' | 'location' | 'permissions' | 'sharing'
>;

/** One check, from the speed check to the saved result. It lives as long as its screen. */
export class AptitudeCheck implements Startable {
  private readonly state = createStore<CheckState>(() => ({status: 'checkingSpeed'}));
  readonly store: ReadonlyStore<CheckState> = this.state;

  private isPaused = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly services: CheckServices,
    private readonly random: RandomGenerator,
  ) {}

  start(): Unsubscribe {
    const {keepAwake, lifecycle} = this.services;
    this.scheduleTimer();
    // The screen must not lock while the user reads an instruction: that would abort the check.
    keepAwake.activate();
    return combineSubscriptions(
      watchMovement(this.services, {
        onSpeed: movingFixCount => this.handleSpeed(movingFixCount),
        onUnavailable: () => this.transition(['checkingSpeed'], {status: 'speedUnknown'}),
      }),
      lifecycle.subscribe(isInForeground => {
        if (!isInForeground) {
          this.transition(['running'], {status: 'abortedByLeaving'});
        }
      }),
      () => this.cancelTimer?.(),
      () => keepAwake.deactivate(),
    );
  }

  confirmNotDriving(): void {
    this.transition(['speedUnknown'], {status: 'running', flow: INITIAL_FLOW});
  }

  /** Starts again from the speed check. */
  restart(): void {
    this.transition(['blocked', 'abortedByMovement', 'abortedByLeaving'], {
      status: 'checkingSpeed',
    });
  }

  dispatch(event: FlowEvent): void {
    const state = this.state.getState();
    if (state.status !== 'running') {
      return;
    }
    const flow = reduceFlow(state.flow, event, {
      monotonicNowMs: this.services.clock.monotonicNow(),
      random: this.random,
    });
    if (flow.step.name === 'finished') {
      const takenAt = this.services.clock.now();
      this.saveResult({...scoreCheck(flow), id: createUuid(), takenAt, shared: false});
    } else if (flow !== state.flow) {
      this.setState({status: 'running', flow});
    }
  }

  /** Holds the rounds while something covers the check. Movement still aborts it. */
  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) {
      return;
    }
    this.isPaused = isPaused;
    if (isPaused) {
      this.dispatch({type: 'interrupted'});
    }
    this.scheduleTimer();
  }

  retrySave(): void {
    const state = this.state.getState();
    if (state.status === 'saveFailed') {
      this.saveResult(state.result);
    }
  }

  private handleSpeed(movingFixCount: number): void {
    if (movingFixCount === 0) {
      this.transition(['checkingSpeed'], {status: 'running', flow: INITIAL_FLOW});
      return;
    }
    this.transition(['checkingSpeed', 'speedUnknown'], {status: 'blocked'});
    if (movingFixCount >= ABORT_FIX_COUNT) {
      this.transition(['running'], {status: 'abortedByMovement'});
    }
  }

  private saveResult(result: AptitudeResult): void {
    try {
      this.services.aptitudeResults.save(result);
    } catch (error) {
      console.warn(`Could not save aptitude result ${result.id}`, error);
      this.setState({status: 'saveFailed', result});
      return;
    }
    let hasSharingFailed = false;
    try {
      this.services.sharing.enqueueNewResult({resultType: 'aptitude', resultId: result.id});
    } catch (error) {
      console.warn(`Could not enqueue aptitude result ${result.id} for sharing`, error);
      hasSharingFailed = true;
    }
    this.setState({status: 'saved', resultId: result.id, hasSharingFailed});
  }

  /** Does nothing unless the current status is one of `fromStatuses`. */
  private transition(fromStatuses: CheckState['status'][], nextState: CheckState): void {
    if (fromStatuses.includes(this.state.getState().status)) {
      this.setState(nextState);
    }
  }

  private setState(state: CheckState): void {
    this.state.setState(state, true);
    this.scheduleTimer();
  }

  private scheduleTimer(): void {
    const {clock} = this.services;
    const state = this.state.getState();
    const stepDurationMs = state.status === 'running' ? getStepDurationMs(state.flow) : null;
    this.cancelTimer?.();
    if (state.status === 'checkingSpeed') {
      this.cancelTimer = clock.setTimeout(
        () => this.setState({status: 'speedUnknown'}),
        SPEED_TIMEOUT_MS,
      );
    } else if (stepDurationMs !== null && !this.isPaused) {
      this.cancelTimer = clock.setTimeout(
        () => this.dispatch({type: 'stepElapsed'}),
        stepDurationMs,
      );
    }
  }
}

import type {PhonePage} from '../browser/PhonePage';

interface SceneContext {
  /** A fresh install, on Welcome. */
  phone: PhonePage;
  /** Opens one more phone, such as a watcher's. */
  openPhone(): Promise<PhonePage>;
  /**
   * Captures the current screen in light, in dark, and at 320 dp with font scale 2.0. A finding of
   * `auditScreen` in any of them fails the run. `anchorText` is scrolled into view in each.
   */
  capture(name: string, phone?: PhonePage, anchorText?: string): Promise<void>;
}

/** Walks through screens and states. It runs once per language. Each file exports `scenes`. */
export type Scene = (context: SceneContext) => Promise<void>;

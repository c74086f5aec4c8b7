import type {i18n} from 'i18next';
import type {AppDependencies} from './ports/AppDependencies';
import {ServiceHost} from './services/ServiceHost';
import {createI18n} from './shared/i18n/createI18n';

export interface AppRuntime {
  i18n: i18n;
  host: ServiceHost;
}

const runtimes = new WeakMap<AppDependencies, AppRuntime>();

/**
 * The state that lives as long as `dependencies`, not as long as the React tree: Android unmounts
 * the tree when it destroys the activity, while a drive goes on in the foreground service.
 */
export function getRuntime(dependencies: AppDependencies): AppRuntime {
  let runtime = runtimes.get(dependencies);
  if (runtime === undefined) {
    const i18n = createI18n();
    runtime = {i18n, host: new ServiceHost(dependencies, i18n)};
    runtimes.set(dependencies, runtime);
  }
  return runtime;
}

import {AppState} from 'react-native';
import {createAppLifecycle} from '../appLifecycle';

function recordChanges(states) {
  AppState.currentState = 'active';
  const changes = [];
  createAppLifecycle().subscribe(isInForeground => changes.push(isInForeground));
  states.forEach(state => AppState.addEventListener.mock.lastCall[1](state));
  return changes;
}

it('reports one change each way when iOS passes through inactive', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under an iOS system prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});

it('reads the current state', () => {
  AppState.currentState = 'background';

  expect(createAppLifecycle().isInForeground()).toBe(false);
});

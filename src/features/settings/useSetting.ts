import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import type {Settings} from '../../services/settings/settingsStore';
import {useToast} from '../../shared/dialog/useToast';

/** One setting of this phone and its setter, which reports a failed write to the user. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const {settings} = useServices();
  const {trySave} = useToast();
  const currentValue = useStore(settings, state => state[name]);
  return [currentValue, value => trySave(() => settings.update({[name]: value}))];
}

import { useStore } from 'zustand';

import type { SettingsFields } from '@/shared/settings/settings';

import { useLearnerStores } from './use-runtime';

/** Returns one setting and its setter, like `useState`. */
export function useSetting<Field extends keyof SettingsFields>(
  field: Field,
): [SettingsFields[Field], (value: SettingsFields[Field]) => void] {
  const { settings } = useLearnerStores();
  const value = useStore(settings, (state: SettingsFields) => state[field]);
  return [value, (newValue) => settings.changeSettings({ [field]: newValue })];
}

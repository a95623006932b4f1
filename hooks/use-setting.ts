import { useState } from 'react';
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

/** Like `useState`, with a setting as the initial value. A change to the setting resets it. */
export function useSettingOverride<Field extends keyof SettingsFields>(
  field: Field,
): [SettingsFields[Field], (value: SettingsFields[Field]) => void] {
  const [setting] = useSetting(field);
  const [override, setOverride] = useState({ setting, value: setting });
  if (override.setting !== setting) setOverride({ setting, value: setting });
  return [override.value, (value) => setOverride({ setting, value })];
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, size }: SpinnerProps): ReactElement {
  const colors = useThemeColors();
  return <ActivityIndicator accessible aria-label={label} color={colors.linkText} size={size} />;
}

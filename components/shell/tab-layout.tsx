import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { TabButton } from '@/components/ui/tab-button';
import { FONT_FAMILIES, RULE_WIDTH } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { playSelectionHaptic } from '@/services/haptics/haptics';

import { renderInSessionBoundary } from './session-boundary';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'words', title: 'Words', icon: 'list' },
  { name: 'flashcards', title: 'Flashcards', icon: 'albums' },
  { name: 'quiz', title: 'Quiz', icon: 'help-circle' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function TabLayout(): ReactElement {
  const { installation } = useRuntime();
  const hasCompletedOnboarding = useStore(installation, (state) => state.hasCompletedOnboarding);
  const colors = useThemeColors();
  const isNarrow = useWindowDimensions().width < 360;
  const insets = useSafeAreaInsets();

  if (!hasCompletedOnboarding) return <Redirect href="/welcome" />;

  return (
    <Tabs
      screenLayout={renderInSessionBoundary}
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.linkText,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: isNarrow ? 10 : 11 },
        tabBarStyle: {
          backgroundColor: colors.background,
          borderTopColor: colors.outline,
          borderTopWidth: RULE_WIDTH,
          height: TAB_BAR_HEIGHT + insets.bottom,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarButtonTestID: `tab-${title}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'linkText' : 'mutedText'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

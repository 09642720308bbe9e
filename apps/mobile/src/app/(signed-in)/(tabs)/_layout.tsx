import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { AppTabBar } from '@/features/shell/navigation';
import { renderScreenLayout } from '@/features/shell/screen-layout';
import { TAB_BACK_BEHAVIOR } from '@/features/shell/sidebar-history';

// The default on phones. Without it, a browser keeps laying out and painting the tabs that are not shown.
enableScreens();

/** Navigating to one tab renders every mounted tab's route again, so those routes are memoized. */
export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      detachInactiveScreens
      backBehavior={TAB_BACK_BEHAVIOR}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={() => <AppTabBar />}
    />
  );
}

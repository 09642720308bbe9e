import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { AppTabBar } from '@/features/shell/navigation';

export default function TabsLayout(): ReactNode {
  return <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => <AppTabBar />} />;
}

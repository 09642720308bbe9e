import { useNavigation, useRoute } from 'expo-router';
import type { NavigationProp, ParamListBase, RouteProp } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useIsDesk } from './theme';

/** A change of a route's parameters renders its whole screen, so it waits for a pause in typing or scrolling. */
const SAVE_DELAY_MS = 300;

/** Unlike `useLocalSearchParams`, it also works in a navigator's `screenLayout`. */
function useParam(name: string): unknown {
  return useRoute<RouteProp<Record<string, Record<string, unknown> | undefined>>>().params?.[name];
}

/** Returns the value that the route parameter `name` had when the component mounted. */
export function useInitialParam(name: string): string | undefined {
  const value = useParam(name);
  const [initialValue] = useState(typeof value === 'string' ? value : undefined);
  return initialValue;
}

/** At desk size, copies `value` to the route parameter `name`, so that a reload or Back can restore it. */
export function useSavedParam(name: string, value: string | undefined): void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const isSaved = useParam(name) === value;
  const isDesk = useIsDesk();
  useEffect(() => {
    if (!isDesk || isSaved) return undefined;
    const timer = setTimeout(() => navigation.setParams({ [name]: value }), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, name, value, isDesk, isSaved]);
}

/** The state of a screen's filter field, which the route parameter `q` keeps. */
export function useFilterText(): [string, (text: string) => void] {
  const [text, setText] = useState(useInitialParam('q') ?? '');
  useSavedParam('q', text || undefined);
  return [text, setText];
}

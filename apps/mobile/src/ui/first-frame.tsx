import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Keeps the height of a line whose text follows in the next frame. */
export const PENDING_TEXT = '\u00a0';

const IsFirstFrameContext = createContext(false);

/** The screen that the app starts on answers no tap, so it is drawn whole. */
let hasMountedScreen = false;

/** Wraps each screen and sheet. Leaving the lists out of its first frame lets it answer the tap that opened it sooner. */
export function FirstFrameProvider({ children }: { children: ReactNode }): ReactNode {
  const [isFirstFrame, setIsFirstFrame] = useState(() => hasMountedScreen);
  useEffect(() => {
    hasMountedScreen = true;
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>;
}

export function useIsFirstFrame(): boolean {
  return useContext(IsFirstFrameContext);
}

/** Stands for content that follows in the next frame. */
export function PendingContent(): ReactNode {
  return <View aria-busy />;
}

export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? <PendingContent /> : children;
}

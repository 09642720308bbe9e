import { router, useGlobalSearchParams, useSegments, type Href } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

/** If the app was started signed out at a signed-in address, opens that address after the first sign-in. */
export function SignInRedirect({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const segments = useSegments();
  const params = useGlobalSearchParams();
  const needsSignIn = !isSignedIn && segments[0] === '(signed-in)';
  const requestedHrefRef = useRef<Href>(needsSignIn ? { pathname: `/${segments.join('/')}`, params } : null);

  useEffect(() => {
    if (!isSignedIn || !requestedHrefRef.current) return;
    router.navigate(requestedHrefRef.current);
    requestedHrefRef.current = null;
  }, [isSignedIn]);
  return null;
}

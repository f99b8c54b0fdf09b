import { router, useGlobalSearchParams, useIsFocused, usePathname, useSegments } from 'expo-router';
import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAccountStage, useSession, type AccountStage } from '../../state/session';
import { FirstSyncGuard } from './first-sync-guard';

const HOME_PATH = '/';

/** Every route is for onboarded members unless it is named here. Returns null when the route may render. */
function getRedirectPath(routeName: string, stage: AccountStage, isExpired: boolean): string | null {
  if (routeName.startsWith('(auth)')) {
    if (stage === 'signed_out' || isExpired) return null;
  } else if (stage === 'signed_out' || (stage === 'syncing' && isExpired)) {
    return '/welcome';
  } else if (stage === 'ready' && routeName !== 'onboarding') {
    return null;
  }
  if (stage === 'onboarding') return routeName === 'onboarding' ? null : '/onboarding';
  return stage === 'ready' ? HOME_PATH : null;
}

interface RouteGuardProps {
  routeName: string;
  /** The deep link to open once the member is signed in. */
  requestedPath: string | null;
  onRequestedPathChange: (path: string | null) => void;
  children: ReactNode;
}

/** Wraps each screen of the root stack, and renders it only when the account's stage allows. */
export function RouteGuard({
  routeName,
  requestedPath,
  onRequestedPathChange,
  children,
}: RouteGuardProps): ReactNode {
  const stage = useAccountStage();
  const { userId, isExpired } = useSession();
  const [stageAtMount] = useState(stage);
  const redirectPath = getRedirectPath(routeName, stage, isExpired);

  function handleRedirect(fromPath: string): void {
    if (redirectPath === HOME_PATH) {
      const hasJustOnboarded = routeName === 'onboarding' && stageAtMount !== 'ready';
      const nextPath = hasJustOnboarded ? '/scan' : requestedPath;
      if (nextPath !== null && nextPath !== HOME_PATH) router.navigate(nextPath);
      onRequestedPathChange(null);
    } else if (stage === 'signed_out' && stageAtMount === 'signed_out') {
      onRequestedPathChange(fromPath);
    }
  }

  if (redirectPath !== null) return <StackReset path={redirectPath} onReset={handleRedirect} />;
  // The router reports a tab's path only while the tab navigator is mounted, so that has the guard inside it.
  if (routeName === '(tabs)') return <Fragment key={userId}>{children}</Fragment>;
  return <FirstSyncGuard key={userId}>{children}</FirstSyncGuard>;
}

/** Returns the path with its query. The router's search parameters also hold the dynamic segments. */
function useCurrentPath(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const parameters = Object.entries(useGlobalSearchParams<Record<string, string>>());
  const query = new URLSearchParams(
    parameters.filter(([name]) => !segments.includes(`[${name}]`)),
  ).toString();
  return query === '' ? pathname : `${pathname}?${query}`;
}

/** Replaces the whole stack with `path`, so that Back cannot return to a screen of the previous stage. */
function StackReset({ path, onReset }: { path: string; onReset: (fromPath: string) => void }): ReactNode {
  const isFocused = useIsFocused();
  const currentPath = useCurrentPath();
  const resetStack = useEffectEvent(() => {
    if (router.canDismiss()) router.dismissAll();
    router.replace(path);
    onReset(currentPath);
  });
  useEffect(() => {
    if (isFocused) resetStack();
  }, [isFocused, path]);
  return null;
}

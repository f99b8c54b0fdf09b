import { router, useGlobalSearchParams, useIsFocused, usePathname } from 'expo-router';
import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAccountStage, useSession, type AccountStage } from '../../state/session';
import { FirstSyncScreen } from './first-sync-screen';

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
  if (stage === 'syncing' && !isExpired) return <FirstSyncScreen />;
  return <Fragment key={userId}>{children}</Fragment>;
}

/** Replaces the whole stack with `path`, so that Back cannot return to a screen of the previous stage. */
function StackReset({ path, onReset }: { path: string; onReset: (fromPath: string) => void }): ReactNode {
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const query = new URLSearchParams(useGlobalSearchParams<Record<string, string>>()).toString();
  const resetStack = useEffectEvent(() => {
    if (router.canDismiss()) router.dismissAll();
    router.replace(path);
    onReset(query === '' ? pathname : `${pathname}?${query}`);
  });
  useEffect(() => {
    if (isFocused) resetStack();
  }, [isFocused, path]);
  return null;
}

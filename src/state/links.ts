import { useMemberServices } from './contexts';

/** Returns a function that opens a web link in the in-app browser. */
export function useOpenLink(): (url: string) => void {
  const { adapters, reportProblem } = useMemberServices();
  return (url) => {
    adapters.openLink(url).catch(() => reportProblem('We couldn’t open that link.'));
  };
}

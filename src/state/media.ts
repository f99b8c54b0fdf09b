import { useEffect, useState } from 'react';
import { useMemberServices } from './contexts';

interface MediaUri {
  uri: string | null;
  /** True when the file is not on this phone and could not be downloaded. It is retried on reconnect. */
  hasFailed: boolean;
}

/** Returns a local URI for an image's media key, from the cache when it is there. */
export function useMediaUri(key: string | null): MediaUri {
  const { media, sync } = useMemberServices();
  const [result, setResult] = useState<{ key: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    const loadUri = async (): Promise<void> => {
      const uri = await media.loadUri(key);
      if (isCurrent) setResult({ key, uri });
      if (uri !== null) unsubscribe();
    };
    const unsubscribe = sync.successes.subscribe(() => void loadUri());
    void loadUri();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [media, sync, key]);

  if (key === null) return { uri: null, hasFailed: false };
  if (result?.key === key) return { uri: result.uri, hasFailed: result.uri === null };
  return { uri: media.peekUri(key), hasFailed: false };
}

/** Returns whether the server no longer has the image. Read it once `useMediaUri` reports a failure. */
export function useIsMediaMissing(key: string): boolean {
  return useMemberServices().media.signer.isKeyRefused(key);
}

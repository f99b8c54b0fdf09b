import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { loadAppServices, type AppServices } from '../services/app-services';
import { AppServicesContext, MemberServicesContext, useAdapters } from './contexts';

interface ServicesProviderProps {
  /** Must keep its identity between renders. */
  reportProblem: (message: string) => void;
  children: ReactNode;
}

/** Renders `children` once local storage is read. A failed read goes to the error boundary. */
export function ServicesProvider({ reportProblem, children }: ServicesProviderProps): ReactNode {
  const adapters = useAdapters();
  const [result, setResult] = useState<{ services: AppServices } | { error: unknown } | null>(null);

  useEffect(() => {
    const loading = loadAppServices(adapters, reportProblem).then(
      (services) => ({ services }),
      (error: unknown) => ({ error }),
    );
    void loading.then(setResult);
    return () => {
      void loading.then((loaded) => {
        if ('services' in loaded) loaded.services.session.stop();
      });
    };
  }, [adapters, reportProblem]);

  if (result === null) return null;
  if ('error' in result) throw new Error('Loading local storage failed', { cause: result.error });
  return <LoadedServicesProvider services={result.services}>{children}</LoadedServicesProvider>;
}

function LoadedServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const member = useStore(services.session.store, (state) => state.member);
  return (
    <AppServicesContext value={services}>
      <MemberServicesContext value={member}>{children}</MemberServicesContext>
    </AppServicesContext>
  );
}

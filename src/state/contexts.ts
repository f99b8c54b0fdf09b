import { createContext, use, type Context } from 'react';
import type { Adapters } from '../platform/adapters';
import type { AppServices } from '../services/app-services';
import type { MemberServices } from '../services/member-services';

export const AdaptersContext = createContext<Adapters | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const MemberServicesContext = createContext<MemberServices | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no value at this point of the component tree`);
  return value;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** For hooks of screens that require a signed-in member; the route guard ensures that there is one. */
export function useMemberServices(): MemberServices {
  return useRequiredContext(MemberServicesContext, 'MemberServicesContext');
}

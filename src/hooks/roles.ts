import { useContext } from 'react';
import { MeContext } from './me';

export function useIsHr(): boolean {
  return useContext(MeContext)?.member?.role === 'hr';
}

/** Returns whether the caller is a team leader or an HR admin. */
export function useIsManager(): boolean {
  const role = useContext(MeContext)?.member?.role;
  return role === 'leader' || role === 'hr';
}

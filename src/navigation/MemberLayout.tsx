import type { ReactNode } from 'react';
import { useMemberSync } from './useMemberSync';
import { useUnusedInviteNotice } from './useUnusedInviteNotice';

/** Runs the effects that last for as long as a member uses the app. */
export function MemberLayout({ children }: { children: ReactNode }): ReactNode {
  useMemberSync();
  useUnusedInviteNotice();
  return children;
}

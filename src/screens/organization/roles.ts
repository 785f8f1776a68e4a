import type { Role } from '../../api/members';

export const ROLES: readonly Role[] = ['employee', 'leader', 'hr'];

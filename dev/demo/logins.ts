import type { DemoOrganization } from './demoOrganizations';

export const ROLES = ['hr', 'leader', 'employee'] as const;
export type Role = (typeof ROLES)[number];

export const DEMO_PASSWORD = 'steady-steps-42';

/** The Argon2id hash of DEMO_PASSWORD. */
export const DEMO_PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$eswbE1J9iRPaboYaHah+DQ$XL5Q3yWxzKr0S38SwXAII8k+HwQNOfV9yxjDWvCiGaI';

export function getDemoEmail(
  organization: Pick<DemoOrganization, 'emailDomain'>,
  role: Role,
): string {
  return `${role}@${organization.emailDomain}`;
}

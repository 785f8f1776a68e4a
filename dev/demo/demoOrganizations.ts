export interface DemoOrganization {
  name: string;
  emailDomain: string;
  inviteCode: string;
  /** The member count of each team. The test logins are in the first team. */
  teamSizes: Record<string, number>;
  hasChallenges: boolean;
  /** Pads names and raises activity to their limits, to test layouts. */
  isExtreme: boolean;
}

export const DEMO_ORGANIZATION: DemoOrganization = {
  name: 'Acme Ops',
  emailDomain: 'acme.example',
  inviteCode: 'ACME2345',
  teamSizes: {
    Sales: 35,
    Engineering: 58,
    Support: 26,
    Operations: 24,
    Finance: 18,
    Marketing: 13,
    People: 6,
  },
  hasChallenges: true,
  isExtreme: false,
};

export const EXTREME_ORGANIZATION: DemoOrganization = {
  name: 'Intercontinental Logistics and Warehousing Cooperative Ltd',
  emailDomain: 'intercontinental-logistics-and-warehousing.example',
  inviteCode: 'WWWWMMMM',
  teamSizes: {
    'Enterprise Sales, Middle East and Africa': 14,
    Datenschutzgrundverordnungsbeauftragte: 11,
    'Customer Support (Nights and Weekends)': 9,
    'Research, Development and Manufacturing': 6,
  },
  hasChallenges: true,
  isExtreme: true,
};

export const EMPTY_ORGANIZATION: DemoOrganization = {
  name: 'Fresh Start',
  emailDomain: 'fresh-start.example',
  inviteCode: 'FRESH234',
  teamSizes: { General: 3 },
  hasChallenges: false,
  isExtreme: false,
};

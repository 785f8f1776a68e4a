/** Screens for taking part in challenges. */
export const challengeRoutes = {};

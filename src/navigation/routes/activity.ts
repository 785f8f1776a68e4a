/** Screens for connections, notifications and team activity. */
export const activityRoutes = {};

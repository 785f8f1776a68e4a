/** Screens for team leaders and HR admins. */
export const adminRoutes = {};

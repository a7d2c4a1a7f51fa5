export const RACING_ROUTES = [];

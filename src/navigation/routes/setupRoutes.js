export const SETUP_ROUTES = [];

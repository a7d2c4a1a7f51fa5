export const GEAR_ROUTES = [];

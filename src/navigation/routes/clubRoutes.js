export const CLUB_ROUTES = [];

export const ANALYSIS_ROUTES = [];

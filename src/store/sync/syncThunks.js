/** Resolves after the next push and pull, whether or not the server was reachable. */
export const syncNow =
  () =>
  (_dispatch, _getState, { userSession }) =>
    userSession.syncNow();

export const discardUnreadableChanges =
  () =>
  (_dispatch, _getState, { userSession }) =>
    userSession.discardUnreadableChanges();

// When the server ends a sign-in, the user's data stays on the phone for their next one. The
// refused token stays too: it grants nothing, but the server answers it with `account_deleted`
// once the account is gone, and the phone then erases that data.
import { createPersistence } from '../persistence/persistence';

export const addRefusedToken = async (api, { userId, refreshToken }) =>
  api.saveRefusedTokens({ ...(await api.loadRefusedTokens()), [userId]: refreshToken });

export const removeRefusedToken = async (api, userId) => {
  const { [userId]: removedToken, ...remainingTokens } = await api.loadRefusedTokens();
  if (removedToken) await api.saveRefusedTokens(remainingTokens);
};

const isAccountDeleted = async (api, refreshToken) => {
  try {
    await api.sendPublicRequest({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
    return false;
  } catch (error) {
    return error.code === 'account_deleted';
  }
};

/** Erases the data of each signed-out user whose account has been deleted. */
export const eraseDeletedAccounts = async (services) => {
  const { api, fileStore } = services;
  for (const [userId, refreshToken] of Object.entries(await api.loadRefusedTokens())) {
    if (await isAccountDeleted(api, refreshToken)) {
      await createPersistence({ services, userId }).eraseAll();
      await fileStore.deleteDirectory(userId);
      await removeRefusedToken(api, userId);
    }
  }
};

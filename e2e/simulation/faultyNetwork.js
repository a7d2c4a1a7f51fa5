import { expect } from '@playwright/test';

import { sendHttpRequest } from '../support/headlessDevice';

const FAULTS = ['lostRequest', 'lostResponse', 'delayedRequest', 'repeatedRequest'];

const buildTimeoutError = () => Object.assign(new Error('injected timeout'), { code: 'ETIMEDOUT' });

/** Carries requests to a random API process, injects faults, and feeds the pushes to `model`. */
export const createFaultyNetwork = ({ baseUrls, model, random }) => {
  const delayedRequests = [];
  const acceptedChangeIds = new Set();
  const mismatches = [];

  const comparePush = (userId, { changes }, { results, serverTime }) =>
    changes.forEach((change, index) => {
      const expected = model.applyChange(change, userId, Date.parse(serverTime));
      if (results[index].status !== expected)
        mismatches.push({ change, expected, actual: results[index] });
      if (expected !== 'rejected') acceptedChangeIds.add(change.id);
    });

  const deliverRequest = async ({ userId, config }) => {
    try {
      const response = await sendHttpRequest({
        ...config,
        baseURL: random.pickItem(baseUrls),
        signal: undefined,
      });
      if (config.url === '/sync/push')
        comparePush(userId, JSON.parse(config.data), JSON.parse(response.data));
      return response;
    } catch (error) {
      // The sync loop would treat this as a lost connection and hide it.
      mismatches.push({ url: config.url, error: error.message });
      throw error;
    }
  };

  const network = {
    faultProbability: 0.3,
    acceptedChangeIds,

    sendRequest: async (request) => {
      const fault = random.getBoolean(network.faultProbability) ? random.pickItem(FAULTS) : null;
      if (fault === 'delayedRequest' || fault === 'repeatedRequest') delayedRequests.push(request);
      if (fault === 'delayedRequest' || fault === 'lostRequest') throw buildTimeoutError();
      const response = await deliverRequest(request);
      if (fault === 'lostResponse') throw buildTimeoutError();
      return response;
    },

    deliverDelayedRequests: async (maxCount) => {
      for (let count = 0; count < maxCount && delayedRequests.length > 0; count += 1) {
        const [request] = delayedRequests.splice(random.getInteger(delayedRequests.length), 1);
        await deliverRequest(request);
      }
    },

    assertServerMatchesModel: () => expect(mismatches).toEqual([]),
  };
  return network;
};

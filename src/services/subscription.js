import {createApi} from 'api/endpoints';

/**
 * @typedef {object} SubscriptionService Each method takes the session, `{token}`.
 * @property {(session: object) => Promise<SubscriptionStatus>} getStatus
 * @property {(session: object) => Promise<SubscriptionStatus>} purchase Rejects with an
 *   error whose `code` is 'purchaseUnavailable', 'purchaseRefused' or 'purchaseCancelled'.
 * @property {(session: object) => Promise<SubscriptionStatus>} restore
 *
 * @typedef {{status: 'active' | 'grace' | 'expired' | 'unknown', expiresAt: string | null}} SubscriptionStatus
 */

/**
 * Reads the server's subscription record. Store billing will implement `purchase`.
 *
 * @returns {SubscriptionService}
 */
export function createSubscriptionService({apiUrl}) {
  async function getStatus({token}) {
    const api = createApi({apiUrl, token});
    const {status, expiresAt} = await api.getSubscription();
    return {status, expiresAt};
  }

  async function purchase() {
    const error = new Error('This build has no store billing');
    throw Object.assign(error, {code: 'purchaseUnavailable'});
  }

  return {getStatus, purchase, restore: getStatus};
}

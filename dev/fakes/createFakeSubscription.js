const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function createError(code) {
  return Object.assign(new Error(`Simulated ${code}`), {code});
}

/**
 * A SubscriptionService that starts active for a year.
 *
 * @param {object} [options]
 * @param {{now: () => number}} [options.clock]
 */
export function createFakeSubscription({clock = Date} = {}) {
  function buildActiveStatus() {
    const expiresAt = new Date(clock.now() + YEAR_MS).toISOString();
    return {status: 'active', expiresAt};
  }

  let currentStatus = buildActiveStatus();
  let purchaseOutcome = 'success';
  let isTimingOut = false;

  async function getStatus() {
    if (isTimingOut) {
      throw createError('timeout');
    }
    return currentStatus;
  }

  async function purchase() {
    if (purchaseOutcome === 'refused') {
      throw createError('purchaseRefused');
    }
    if (purchaseOutcome === 'cancelled') {
      throw createError('purchaseCancelled');
    }
    if (!isTimingOut) {
      currentStatus = buildActiveStatus();
    }
    return getStatus();
  }

  return {
    getStatus,
    purchase,
    restore: getStatus,
    /** Takes effect at the app's next check, such as on foreground. */
    setStatus({status, expiresAt = null}) {
      currentStatus = {status, expiresAt};
    },
    /** @param {'success' | 'refused' | 'cancelled'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    /** While true, every method rejects as a timed-out request does. */
    setIsTimingOut(value) {
      isTimingOut = value;
    },
  };
}

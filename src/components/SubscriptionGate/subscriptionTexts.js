import {format} from 'date-fns/format';
import strings from 'localization/en';

const texts = strings.account.subscription;

export function formatExpiryDate(expiresAt) {
  return format(new Date(expiresAt), 'd MMMM yyyy');
}

/** Returns the title and message for an account that is confirmed to have no subscription. */
export function describeInactiveSubscription({expiresAt}) {
  const {gate} = strings.account;
  return expiresAt
    ? {
        title: gate.expiredTitle,
        message: gate.expiredMessage(formatExpiryDate(expiresAt)),
      }
    : {title: gate.inactiveTitle, message: gate.inactiveMessage};
}

export function describeGracePeriod({isPastExpiry, remainingMs}) {
  return isPastExpiry
    ? texts.graceExpired(remainingMs)
    : texts.graceUnchecked(remainingMs);
}

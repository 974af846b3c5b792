import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatCount } from '../../domain/format';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const PROVIDER_NAMES = { email: 'email', apple: 'Apple', google: 'Google' };

const ERROR_MESSAGES = {
  serverUnreachable: 'Can’t reach Kinora. Check your connection and try again.',
  unavailable: 'Kinora is unavailable right now. Try again in a few minutes.',
  tooManyRequests: 'Too many tries. Wait a minute and try again.',
  unauthorized: 'You were signed out. Sign in and try again.',
  signedOut: 'You were signed out. Sign in and try again.',
  tooManyCodes: 'Too many codes were sent to this address. Try again in an hour.',
  tooManyFailures: 'Too many wrong codes for this address. Try again tomorrow.',
  invalidCode: 'That code is wrong or has expired. Check it, or send a new one.',
  invalidIdToken: 'That sign-in couldn’t be confirmed. Try again, or use your email.',
  providerFailed: 'That sign-in didn’t finish. Try again, or use your email.',
  providerDisabled: 'That way to sign in isn’t available. Use your email instead.',
  invalidUnlinkToken: 'This sign-in has expired. Close this and sign in again.',
  trialAlreadyUsed: 'This account has already had its free trial.',
  billingFailed: 'The store couldn’t complete that. Try again.',
  billingTimedOut: 'The store didn’t answer. If you were charged, use Restore.',
  purchaseNotVerified: 'That purchase couldn’t be confirmed. Try Restore.',
  purchaseNotReported:
    'Your purchase went through, but Kinora can’t be reached. Use Restore once you’re online.',
  subscriptionRequired: 'Only a Pro subscriber can invite family members.',
  invalidInvite: 'That code is wrong, used or expired. Ask for a new one.',
  familyFull: 'This family has no place left.',
  alreadyInFamily: 'You’re already in a family. Leave it first.',
  ownInvite: 'That’s your own invitation. Send it to someone else.',
};

/** Returns a failure of the backend, the store or a sign-in provider in the viewer's words. */
export function describeAccountError(error) {
  return ERROR_MESSAGES[error.code] ?? 'That didn’t work. Try again.';
}

/** Apple and Google may vouch for no address. */
export const getAccountName = ({ email, provider }) => email ?? `${PROVIDER_NAMES[provider]} account`;

/** Lets an address that is too long for its line break before the @. */
export const addLineBreakHint = (name) => name.replace('@', '\u200B@');

/** Formats a time as "17 January". */
export const formatDay = (time) => format(time, 'd MMMM');

/** Formats a past time as "just now" or "5 minutes ago". */
export function formatTimeAgo(time, now) {
  return now - new Date(time) < MINUTE_MS ? 'just now' : formatDistanceStrict(time, now, { addSuffix: true });
}

function formatDaysLeft(expiresAt, now) {
  const dayCount = (Date.parse(expiresAt) - now) / DAY_MS;
  return dayCount < 1 ? 'Last day' : `${formatCount(Math.round(dayCount), 'day')} left`;
}

/** Returns the plan's `name`, a few words of `detail` and a sentence of `explanation`. */
export function describePlan({ tier, expiresAt, familyShared, trialUsed }, now) {
  if (tier === 'free') {
    const explanation = 'One device, one server and a synced watchlist.';
    return {
      name: 'Free plan',
      detail: null,
      explanation: trialUsed ? `Your trial has ended. ${explanation}` : explanation,
    };
  }
  if (tier === 'trial') {
    const explanation = `Free until ${formatDay(expiresAt)}. Your library stays.`;
    return { name: 'Pro trial', detail: formatDaysLeft(expiresAt, now), explanation };
  }
  if (familyShared)
    return { name: 'Kinora Pro', detail: 'Family', explanation: 'Shared with you by your family.' };
  const explanation = expiresAt
    ? `Active until ${format(expiresAt, 'd MMMM yyyy')}.`
    : 'Active, with no end date.';
  return { name: 'Kinora Pro', detail: null, explanation };
}

/** Returns the state of sync as `{ text, status }`, where `status` is that of a ListRow. */
export function describeSync({ syncEnabled, isConnected, status, lastSyncAt, now }) {
  if (!syncEnabled) return { text: 'Sync is off' };
  if (status === 'paused') return { text: 'Sync is paused on this device', status: 'warning' };
  if (!isConnected) return { text: 'Waiting for a connection', status: 'warning' };
  if (status === 'waiting') return { text: 'Can’t sync right now', status: 'warning' };
  if (status === 'syncing' || lastSyncAt === null) return { text: 'Syncing…', status: 'success' };
  return { text: `Synced ${formatTimeAgo(lastSyncAt, now)}`, status: 'success' };
}

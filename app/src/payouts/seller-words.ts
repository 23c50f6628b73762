import type { Payout } from '@toyback/core/payouts/payout';
import { formatDate } from '../ui/dates';
import type { Mood } from '../ui/theme';

interface Standing {
  label: string;
  mood: Mood;
  message: string;
}

function waiting({ waitingFor, redirecting }: Payout): Standing {
  if (redirecting) {
    const message = "We're taking the payment back from PayPal. It goes to your new details as soon as we have it.";
    return { label: 'Redirecting', mood: 'info', message };
  }
  switch (waitingFor) {
    case 'sellerToClaim':
      return {
        label: 'Waiting for you',
        mood: 'needsYou',
        message:
          'PayPal has no confirmed account with this email. Add the email to your PayPal account within 30 days, or send the money somewhere else.',
      };
    case 'release':
      return {
        label: 'Being checked',
        mood: 'info',
        message: 'To keep your money safe, a second person here checks this payment before it leaves.',
      };
    case 'checkToBeMailed':
      return {
        label: 'Queued',
        mood: 'info',
        message: 'We print and mail your check, usually within one business day.',
      };
    case 'staff':
      return {
        label: 'Delayed',
        mood: 'info',
        message: "This is taking longer than usual, and we're looking into it. You don't need to do anything.",
      };
    case null:
      return { label: 'Queued', mood: 'info', message: 'It usually reaches you within one business day.' };
  }
}

/** Where a payout stands, and what happens next, in words for the seller. */
export function standingOf(payout: Payout): Standing {
  if (payout.state === 'failed') return { label: 'Failed', mood: 'bad', message: payout.failure ?? '' };
  if (!payout.issuedAt) return waiting(payout);
  const day = formatDate(payout.issuedAt);
  return payout.method === 'check'
    ? { label: 'Mailed', mood: 'good', message: `Mailed on ${day}. If it hasn't come in two weeks, write to us.` }
    : { label: 'Sent', mood: 'good', message: `PayPal confirmed it on ${day}.` };
}

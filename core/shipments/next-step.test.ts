import { expect, test } from 'vitest';
import { nextStepOf } from './next-step';

const CALENDAR = { day: (at) => `${at} (day)`, dayAndTime: (at) => `${at} (time)` };
const KEPT = { lineState: 'ok', issueReason: null };
const BACK = { lineState: 'returned', issueReason: 'damaged' };
const USUAL = {
  lines: [KEPT],
  payoutCents: 4201,
  labelFailure: null,
  timeline: [],
  shipBy: 'SHIP',
  answerBy: 'ANSWER',
};

test.each([
  ['Submitted', {}, 'staff', 'making your label'],
  ['Submitted', { labelFailure: 'Correct your address.' }, 'seller', 'Correct your address.'],
  ['LabelReady', {}, 'seller', 'before SHIP (day)'],
  ['InTransit', {}, 'carrier', 'business days'],
  ['InTransit', { lastScan: { status: 'delivered', at: 'SCAN' } }, 'staff', 'delivered it on SCAN'],
  ['InTransit', { lastScan: { status: 'bounced', at: 'SCAN' } }, 'staff', "couldn't deliver"],
  ['Received', {}, 'staff', 'business days'],
  ['UnderReview', {}, 'staff', 'inspecting'],
  ['Revised', { lines: [KEPT, { lineState: 'revised' }] }, 'seller', '1 revised offer before ANSWER'],
  ['Approved', { payout: { method: 'check', waitingFor: 'checkToBeMailed' } }, 'staff', 'check for $42.01'],
  ['Approved', { payout: { method: 'paypal', waitingFor: 'sellerToClaim' } }, 'seller', 'Claim $42.01'],
  ['Approved', { payout: { method: 'paypal', waitingFor: 'sellerToClaim', redirecting: true } }, 'staff', 'We send'],
  ['PayoutFailed', {}, 'seller', 'still owe you $42.01'],
  ['Paid', {}, 'nobody', 'We paid you $42.01'],
  ['Paid', { payoutCents: 0 }, 'nobody', 'closed'],
  ['Paid', { lines: [KEPT, BACK] }, 'staff', 'We pack'],
  ['Returned', { lines: [BACK], returnSentAt: 'SENT' }, 'nobody', 'left us on SENT'],
  ['Cancelled', { timeline: [{ event: 'expired' }] }, 'nobody', 'ship-by date passed'],
  ['Lost', { timeline: [{ note: 'USPS paid you directly.' }] }, 'nobody', 'USPS paid you directly.'],
])('%s with %j waits on %s', (status, facts, who, words) => {
  const step = nextStepOf({ ...USUAL, status, ...facts }, CALENDAR);
  expect(step.who).toBe(who);
  expect(`${step.title} ${step.detail}`).toContain(words);
});

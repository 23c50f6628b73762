import { invalidField } from '../api/refusal';
import type { Cents } from '../money/cents';
import { type IssueReason, type LineState, unitsIn } from '../shipments/line';
import type { Issue } from './mark';

// Review splits a submitted line into parts. Each function here takes one part and the other parts of its line,
// and gives the line's parts afterwards, with the same number of units. The part acted on keeps its id.

export interface Part {
  id: string;
  qty: number;
  /** Units that the reviewer has seen. */
  ticks: number;
  lineState: LineState;
  revisedCents: Cents | null;
  issueReason: IssueReason | null;
  issueNote: string | null;
  photoIds: string[];
}

const NO_ISSUE = { revisedCents: null, issueReason: null, issueNote: null, photoIds: [] };

/** An expired price is no finding about the goods, which are still to be inspected. */
export const hasFinding = ({ issueReason }: Pick<Part, 'issueReason'>): boolean =>
  issueReason !== null && issueReason !== 'priceExpired';

/** A part whose every unit has been seen is OK. */
export function withTicks<P extends Pick<Part, 'qty' | 'ticks' | 'lineState'>>(part: P, seen: number): P {
  const ticks = Math.max(0, Math.min(seen, part.qty));
  return { ...part, ticks, lineState: part.lineState === 'pending' && ticks === part.qty ? 'ok' : part.lineState };
}

/** Joins parts that nothing tells apart, under the id of the first. */
function joinAlike(parts: Part[]): Part[] {
  const joined = new Map<string, Part>();
  for (const part of parts.filter(({ qty }) => qty > 0)) {
    const key = hasFinding(part) ? part.id : `${part.lineState} ${part.revisedCents}`;
    const twin = joined.get(key);
    joined.set(key, twin ? { ...twin, qty: twin.qty + part.qty, ticks: twin.ticks + part.ticks } : part);
  }
  return [...joined.values()];
}

/** Units that lose their finding are uninspected again, at the price of the rest of their line. */
function released({ id, qty }: Pick<Part, 'id' | 'qty'>, others: Part[]): Part {
  const repriced = others.find((other) => other.issueReason === 'priceExpired');
  return { ...(repriced ?? { ...NO_ISSUE, lineState: 'pending' }), id, qty, ticks: 0 };
}

export const markOk = (part: Part, others: Part[]): Part[] =>
  joinAlike([{ ...part, ...NO_ISSUE, lineState: 'ok', ticks: part.qty }, ...others]);

export const unmark = (part: Part, others: Part[]): Part[] => joinAlike([released(part, [...others, part]), ...others]);

/** A request that arrives twice, or late, counts nothing twice: `seen` is a total, and only ever rises. */
export const tick = (part: Part, others: Part[], seen: number): Part[] =>
  joinAlike([withTicks(part, Math.max(part.ticks, seen)), ...others]);

/** Moves `units` out of parts without a finding, the uninspected first. */
function drawFrom(others: Part[], units: number): Part[] {
  let owed = units;
  return [...others]
    .sort((a, b) => Number(a.lineState === 'ok') - Number(b.lineState === 'ok'))
    .map((other) => {
      const given = hasFinding(other) ? 0 : Math.min(owed, other.qty);
      owed -= given;
      return withTicks({ ...other, qty: other.qty - given }, other.ticks - given);
    });
}

export const unitsOpenTo = (part: Pick<Part, 'qty'>, others: Pick<Part, 'qty' | 'issueReason'>[]): number =>
  part.qty + unitsIn(others.filter((other) => !hasFinding(other)));

/** `spareId` names the rest of the part, where the issue covers only some of it. */
export function markIssue(part: Part, others: Part[], issue: Issue, spareId: string): Part[] {
  const { reason: issueReason, note: issueNote, revisedCents, photoIds, qty = part.qty } = issue;
  const most = unitsOpenTo(part, others);
  if (qty > most) throw invalidField('qty', `The quantity can be at most ${most} on this line.`);
  const found = { issueReason, issueNote, revisedCents, photoIds };
  const marked: Part = { id: part.id, qty, ticks: 0, lineState: 'revised', ...found };
  if (qty >= part.qty) return joinAlike([marked, ...drawFrom(others, qty - part.qty)]);

  const spare = { id: spareId, qty: part.qty - qty };
  // The faulty units may be among those already scanned. Missing ones can't be.
  const seen = issueReason === 'missing' || part.lineState === 'ok' ? part.ticks : part.ticks - qty;
  const rest = hasFinding(part) ? released(spare, others) : withTicks({ ...part, ...spare }, seen);
  return joinAlike([marked, ...others, rest]);
}

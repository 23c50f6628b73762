import { CONDITION_NAMES } from '@toyback/core/catalog/categories';
import { formatDollars } from '@toyback/core/money/cents';
import type { Box, BoxLine } from '@toyback/core/review/box';
import { completeBox, markLine, markRestOk, tickLine, unmarkLine } from '@toyback/core/review/marking-routes';
import { linesCarrying, unitsUnseen } from '@toyback/core/review/matching';
import { hasFinding, withTicks } from '@toyback/core/review/parts';
import { plural } from '@toyback/core/text/plural';
import { useState } from 'react';
import { call } from '../../api/client';
import { confirm } from '../../ui/confirm';
import { callOut, hush } from '../desk/callout';
import type { BoxSaver } from './use-box';

/** What the last scan left for the reviewer to decide. */
type Question = { kind: 'which'; lineIds: string[] } | { kind: 'extra'; code: string };

export interface Inspection {
  selected: BoxLine | undefined;
  question: Question | undefined;
  unmarked: number;
  moveSelection(by: number): void;
  scanItem(code: string): void;
  tick(line: BoxLine): void;
  pass(line: BoxLine): void;
  passTheRest(): void;
  undo(line: BoxLine): Promise<void>;
  complete(): Promise<void>;
  dropQuestion(): void;
}

export const nameOf = (line: Pick<BoxLine, 'name' | 'condition'>): string =>
  `${line.name}, ${CONDITION_NAMES[line.condition].toLowerCase()}`;

function outcomeOf({ status, payoutCents, bin }: Box): { title: string; message: string } {
  if (status !== 'Revised')
    return { title: `Approved: ${formatDollars(payoutCents)}`, message: 'Scan the next label.' };
  return {
    title: 'The revised offers have gone out',
    message: bin ? `Keep the revised items in bin ${bin}.` : 'Scan the next label.',
  };
}

export function useInspection(box: Box, { saveBehind }: BoxSaver): Inspection {
  const { id, lines } = box;
  const [selectedId, setSelectedId] = useState<string>();
  const [question, setQuestion] = useState<Question>();
  const selected = lines.find((line) => line.id === selectedId) ?? lines.find(unitsUnseen) ?? lines[0];
  const unmarked = lines.filter((line) => line.lineState === 'pending').length;
  const paramsOf = (line: BoxLine) => ({ params: { id, lineId: line.id } });
  const seenUpTo = (target: BoxLine, ticks: number) => (line: BoxLine) =>
    line.id === target.id ? withTicks(line, Math.max(line.ticks, ticks)) : line;

  function dropQuestion(): void {
    setQuestion(undefined);
    hush();
  }

  function tick(line: BoxLine): void {
    const ticks = line.ticks + 1;
    const isLast = lines.reduce((units, each) => units + unitsUnseen(each), 0) === 1;
    const [lookalike] = line.lookalikes;
    const message = lookalike
      ? `${lookalike} has the same barcode. Check that this is the right one.`
      : isLast
        ? 'That was the last item.'
        : undefined;
    const sound = lookalike ? 'look' : isLast ? 'done' : 'tick';
    callOut({ sound, title: `${nameOf(line)}: ${ticks} of ${line.qty}`, message, place: id });
    setQuestion(undefined);
    setSelectedId(line.id);
    void saveBehind(() => call(tickLine, { ...paramsOf(line), body: { ticks } }), seenUpTo(line, ticks));
  }

  function scanItem(code: string): void {
    const carrying = linesCarrying(lines, code);
    const [open, ...alsoOpen] = carrying.filter(unitsUnseen);
    if (open && alsoOpen.length === 0) {
      tick(open);
    } else if (open) {
      setQuestion({ kind: 'which', lineIds: [open, ...alsoOpen].map((line) => line.id) });
      callOut({ sound: 'look', title: 'Which one is this?', place: id });
    } else {
      const [known] = carrying;
      const title = known ? `Every ${known.name} on the list is already marked` : 'Not on the list';
      setQuestion({ kind: 'extra', code });
      callOut({ sound: 'wrong', title, message: `The scanner read ${code}.`, place: id });
    }
  }

  function pass(line: BoxLine): void {
    dropQuestion();
    setSelectedId(lines.slice(lines.indexOf(line) + 1).find(unitsUnseen)?.id);
    void saveBehind(() => call(markLine, { ...paramsOf(line), body: { result: 'ok' } }), seenUpTo(line, line.qty));
  }

  function passTheRest(): void {
    if (unmarked === 0) return;
    setQuestion(undefined);
    callOut({ sound: 'tick', title: `${plural(unmarked, 'line')} marked OK`, place: id });
    void saveBehind(
      () => call(markRestOk, { params: { id } }),
      (line) => (line.lineState === 'pending' ? withTicks(line, line.qty) : line),
    );
  }

  async function undo(line: BoxLine): Promise<void> {
    const warning = { title: `Remove the issue on ${line.name}?`, message: 'Its note and photos go with it.' };
    if (hasFinding(line) && !(await confirm({ ...warning, action: 'Remove', danger: true }))) return;
    dropQuestion();
    setSelectedId(line.id);
    await saveBehind(
      () => call(unmarkLine, paramsOf(line)),
      (each) => (each.id === line.id && !each.issueReason ? { ...each, ticks: 0, lineState: 'pending' } : each),
    );
  }

  async function complete(): Promise<void> {
    setQuestion(undefined);
    const completed = await saveBehind(() => call(completeBox, { params: { id } }));
    if (completed) callOut({ sound: 'done', ...outcomeOf(completed), place: id });
  }

  return {
    ...{ selected, question, unmarked, scanItem, tick, pass, passTheRest, undo, complete, dropQuestion },
    moveSelection: (by) => setSelectedId((lines[lines.indexOf(selected as BoxLine) + by] ?? selected)?.id),
  };
}

import type { Box, BoxLine } from '@toyback/core/review/box';
import { getBox } from '@toyback/core/review/box-routes';
import { isProductCode } from '@toyback/core/review/matching';
import { receiveShipment } from '@toyback/core/shipments/routes';
import { canMove, IN_REVIEW } from '@toyback/core/shipments/status';
import { plural } from '@toyback/core/text/plural';
import { type ComponentType, type ReactElement, useState } from 'react';
import { call } from '../api/client';
import { go } from '../navigation/go';
import { useKeyboardScanner } from '../scanner/use-keyboard-scanner';
import { useUser } from '../session/session';
import type { ActionSheetProps } from './actions/sheets';
import { callOut } from './desk/callout';
import { useCommandKeys } from './desk/keyboard';
import { callOutReceived, scanLabel } from './desk/scan-parcel';
import { choicesOf } from './inspect/inspection-bar';
import type { BoxSaver } from './inspect/use-box';
import { type Inspection, useInspection } from './inspect/use-inspection';

type OpenSheet =
  | { kind: 'issue'; line: BoxLine }
  | { kind: 'extra'; code?: string }
  | { kind: 'lastLook' }
  | { kind: 'action'; Sheet: ComponentType<ActionSheetProps> };

interface BoxControls {
  inspection: Inspection;
  /** The box is in review, and nobody else has it. */
  canMark: boolean;
  canReceive: boolean;
  busy: boolean;
  sheet: OpenSheet | undefined;
  setSheet(sheet: OpenSheet | undefined): void;
  scan(code: string): Promise<void>;
  receive(): Promise<void>;
  raiseIssue(line: BoxLine): void;
  addItem(): void;
  /** Completes a clean box, and asks first about one with revised offers. */
  finish(): void;
  send(): Promise<void>;
  scannerCatcher: ReactElement | null;
}

/** What the scanner, the keys and the buttons do to a box. */
export function useBoxControls(box: Box, saver: BoxSaver): BoxControls {
  const { id, status, holder } = box;
  const userId = useUser()?.id;
  const inspection = useInspection(box, saver);
  const { selected, question, unmarked } = inspection;
  const [sheet, setSheet] = useState<OpenSheet>();
  const [busy, setBusy] = useState(false);
  const canMark = IN_REVIEW.includes(status) && (holder?.id ?? userId) === userId && !busy;
  const canReceive = canMove(status, 'received');

  async function whileBusy(work: () => Promise<unknown>): Promise<void> {
    if (busy) return;
    setBusy(true);
    await work().finally(() => setBusy(false));
  }

  async function scan(code: string): Promise<void> {
    if (!isProductCode(code)) {
      const found = await scanLabel(code);
      if (typeof found === 'object' && found.id !== id) go('Box', { id: found.id });
    } else if (canMark) {
      inspection.scanItem(code);
    } else {
      const title = holder && holder.id !== userId ? `${holder.name} has this box` : 'This box is not in review';
      callOut({ sound: 'wrong', title, message: 'The item was not ticked.', place: id });
    }
  }

  const receive = (): Promise<void> =>
    whileBusy(async () => {
      const params = { id };
      const received = await saver.saveBehind(() =>
        call(receiveShipment, { params }).then(() => call(getBox, { params })),
      );
      if (received) callOutReceived(received);
    });

  function raiseIssue(line: BoxLine): void {
    setSheet({ kind: 'issue', line });
    inspection.dropQuestion();
  }

  function addItem(): void {
    setSheet({ kind: 'extra', code: question?.kind === 'extra' ? question.code : undefined });
    inspection.dropQuestion();
  }

  function send(): Promise<void> {
    setSheet(undefined);
    return whileBusy(inspection.complete);
  }

  function finish(): void {
    if (unmarked > 0) {
      inspection.dropQuestion();
      callOut({ sound: 'wrong', title: `${plural(unmarked, 'line is', 'lines are')} not marked yet`, place: id });
    } else if (box.lines.some((line) => line.issueReason)) setSheet({ kind: 'lastLook' });
    else void send();
  }

  // No shipment's code holds an I, an O or a U, so not even a slow scanner presses these.
  function pressLetter(key: string): void {
    if (!canMark || !selected) return;
    const chosen = choicesOf(box, inspection)[Number(key) - 1];
    const letter = key.toUpperCase();
    if (chosen) inspection.tick(chosen);
    else if (letter === 'I') raiseIssue(selected);
    else if (letter === 'O' && selected.lineState === 'pending') inspection.pass(selected);
    else if (letter === 'U') void inspection.undo(selected);
    else if (letter === '+') addItem();
  }

  const scannerCatcher = useKeyboardScanner(scan, { enabled: !sheet, onKey: pressLetter });
  useCommandKeys(
    {
      F2: canMark && inspection.passTheRest,
      F9: canMark ? finish : canReceive && receive,
      ArrowUp: canMark && (() => inspection.moveSelection(-1)),
      ArrowDown: canMark && (() => inspection.moveSelection(1)),
    },
    !sheet,
  );

  return {
    inspection,
    canMark,
    canReceive,
    busy,
    sheet,
    setSheet,
    scan,
    receive,
    raiseIssue,
    addItem,
    finish,
    send,
    scannerCatcher,
  };
}

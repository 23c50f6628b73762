import { type UseQueryResult, useMutation } from '@tanstack/react-query';
import { countQueues, listQueue } from '@toyback/core/queues/routes';
import type { Box, BoxLine } from '@toyback/core/review/box';
import { getBox, getBoxRecord } from '@toyback/core/review/box-routes';
import { useState } from 'react';
import { NetworkError } from '../../api/errors';
import { refresh, useRouteQuery } from '../../api/queries';
import { currentUser } from '../../session/session';
import { callOutFailure } from '../desk/callout';
import { showBox } from '../desk/scan-parcel';

const POLL_MS = 5000;
const RETRY_MS = 1500;

/** What a line will be once a save has gone through. */
type Guess = (line: BoxLine) => BoxLine;

export interface BoxSaver {
  /** For a form, which shows the failure itself. */
  save(request: () => Promise<Box>): Promise<Box>;
  /** Shows the guess at once, keeps trying while there is no signal, and calls out a refusal. */
  saveBehind(request: () => Promise<Box>, guess?: Guess): Promise<Box | undefined>;
  /** Saves are waiting for the signal. */
  stalled: boolean;
}

/** A box as its reviewer has marked it. Saves go one at a time, in order, and each is safe to repeat. */
export function useBox(id: string, focused: boolean): { query: UseQueryResult<Box>; box?: Box; saver: BoxSaver } {
  const [guesses, setGuesses] = useState<Guess[]>([]);
  const [stalled, setStalled] = useState(false);
  const [reviewerId] = useState(() => currentUser()?.id);
  const query = useRouteQuery(getBox, { params: { id } }, { refetchInterval: focused && POLL_MS });

  const inTurn = {
    scope: { id },
    mutationFn: (request: () => Promise<Box>) => request(),
    onSuccess(box: Box): void {
      showBox(box);
      if (box.status !== 'UnderReview') void refresh(getBoxRecord, countQueues, listQueue);
    },
    onError: (): void => void refresh(getBox),
    onSettled: (): void => setStalled(false),
  };
  const once = useMutation(inTurn);
  const patient = useMutation({
    ...inTurn,
    retryDelay: RETRY_MS,
    retry(_, error) {
      setStalled(true);
      return error instanceof NetworkError && currentUser()?.id === reviewerId;
    },
  });

  async function saveBehind(request: () => Promise<Box>, guess?: Guess): Promise<Box | undefined> {
    if (guess) setGuesses((before) => [...before, guess]);
    try {
      return await patient.mutateAsync(request);
    } catch (error) {
      callOutFailure(`Not saved on ${query.data?.code}`, error);
      return undefined;
    } finally {
      setGuesses((before) => before.filter((other) => other !== guess));
    }
  }

  const box = query.data && {
    ...query.data,
    lines: guesses.reduce((lines, guess) => lines.map(guess), query.data.lines),
  };
  return { query, box, saver: { save: once.mutateAsync, saveBehind, stalled } };
}

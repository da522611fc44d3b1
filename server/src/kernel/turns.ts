/** Makes a queue that runs its work one piece at a time, in the order given. */
export function takingTurns(): <T>(work: () => Promise<T>) => Promise<T> {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}

/** The same, but each caller has one piece in the queue at most, so that many from one caller don't hold up the others. */
export function takingFairTurns(): <T>(callerId: string, work: () => Promise<T>) => Promise<T> {
  const inTurn = takingTurns();
  const lastTurns = new Map<string, Promise<unknown>>();
  return (callerId, work) => {
    const turn = Promise.resolve(lastTurns.get(callerId)).then(() => inTurn(work));
    const ended: Promise<unknown> = turn
      .catch(() => undefined)
      .then(() => lastTurns.get(callerId) === ended && lastTurns.delete(callerId));
    lastTurns.set(callerId, ended);
    return turn;
  };
}

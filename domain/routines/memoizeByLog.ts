import type { RoutineLog } from './routineLog';

/** Logs are immutable, so after a check-off a rule runs again only for the log that was replaced. */
export function memoizeByLog<Args extends string[], Result extends NonNullable<unknown> | null>(
  compute: (log: RoutineLog, ...args: Args) => Result,
): (log: RoutineLog, ...args: Args) => Result {
  const resultsByLog = new WeakMap<RoutineLog, Map<string, Result>>();
  return (log, ...args) => {
    let results = resultsByLog.get(log);
    if (!results) resultsByLog.set(log, (results = new Map()));
    const key = args.join();
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(log, ...args)));
    return result;
  };
}

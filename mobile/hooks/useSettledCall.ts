import { useCallback, useEffect, useRef } from "react";

/** Runs the newest `task` a moment after it is asked for, once for any number of asks, and again when `trigger` changes. */
export function useSettledCall(task: () => void, delayMs: number, trigger: unknown): () => void {
  const newest = useRef(task);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const ask = useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      newest.current();
    }, delayMs);
  }, [delayMs]);

  useEffect(() => {
    newest.current = task;
  });

  useEffect(() => {
    ask();
    return () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    };
  }, [ask, trigger]);

  return ask;
}

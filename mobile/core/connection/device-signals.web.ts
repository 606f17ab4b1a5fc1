import type { Stop } from "./platform";

function watch(target: EventTarget, events: string[], report: (event?: Event) => void): Stop {
  const listening = new AbortController();
  for (const event of events) target.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}

/** NetInfo's web build listens only for a change in the kind of link where the browser reports one, and so can miss these. */
export function watchNetwork(_serverUrl: string, onChange: (hasNetwork: boolean) => void): Stop {
  return watch(window, ["online", "offline"], () => onChange(navigator.onLine));
}

export function watchForeground(onChange: (inForeground: boolean) => void): Stop {
  return watch(window, ["visibilitychange", "pagehide", "pageshow"], (event) =>
    onChange(event?.type !== "pagehide" && !document.hidden),
  );
}

import type { IsoTime } from "@business-messaging/contract";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { useSyncExternalStore } from "react";
import { dateLocaleOf, i18n } from "./instance";

type Moment = IsoTime | Date | number;

export interface Formats {
  /** 3:05 PM */
  time: (moment: Moment) => string;
  /** Jan 6, 2027 */
  date: (moment: Moment) => string;
  /** Jan 6, 2027, 3:05 PM */
  dateTime: (moment: Moment) => string;
  /** Today, Yesterday, Tomorrow, a weekday within the past week, else the date. */
  day: (moment: Moment) => string;
  /** For list rows: the time today, else the day. */
  stamp: (moment: Moment) => string;
  /** 5 minutes ago, in 2 hours */
  relative: (moment: Moment) => string;
  number: (value: number) => string;
  list: (items: readonly string[]) => string;
}

function createFormats(language: string): Formats {
  const locale = dateLocaleOf(language);
  const t = i18n.getFixedT(language);
  const numbers = new Intl.NumberFormat(language);
  const pattern = (tokens: string) => (moment: Moment) => format(moment, tokens, { locale });
  const daysAgo = (moment: Moment) => differenceInCalendarDays(Date.now(), moment);
  const time = pattern("p");
  const date = pattern("PP");

  function day(moment: Moment): string {
    const days = daysAgo(moment);
    if (days === 0) return t("time.today");
    if (days === 1) return t("time.yesterday");
    if (days === -1) return t("time.tomorrow");
    return days > 0 && days < 7 ? format(moment, "cccc", { locale }) : date(moment);
  }

  return {
    time,
    date,
    day,
    dateTime: pattern("PPp"),
    stamp: (moment) => (daysAgo(moment) === 0 ? time(moment) : day(moment)),
    relative: (moment) =>
      Math.abs(Date.now() - new Date(moment).getTime()) < 60_000
        ? t("time.now")
        : formatDistanceToNowStrict(moment, { locale, addSuffix: true }),
    number: (value) => numbers.format(value),
    list: (items) => items.join(t("listSeparator")),
  };
}

const formatsByLanguage = new Map<string, Formats>();

/** Formats for the interface's present language. Components use `useFormat`, which follows a change. */
export function currentFormats(): Formats {
  const formats = formatsByLanguage.get(i18n.language) ?? createFormats(i18n.language);
  formatsByLanguage.set(i18n.language, formats);
  return formats;
}

function watchLanguage(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

export function useFormat(): Formats {
  // Every row of a list calls this, and `useTranslation` copies the whole i18next instance for each caller.
  return useSyncExternalStore(watchLanguage, currentFormats);
}

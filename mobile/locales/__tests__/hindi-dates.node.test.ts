import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { dateLocale } from "../hi/date-locale";

test.each([
  [23, "23 घंटे में"],
  [24, "1 दिन में"],
  [-72, "3 दिन पहले"],
])("%i hours from now reads as %s in Hindi", (hours, text) => {
  expect(formatDistanceStrict(hours * 3_600_000, 0, { locale: dateLocale, addSuffix: true })).toBe(text);
});

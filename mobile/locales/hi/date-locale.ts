import type { Locale } from "date-fns";
import { hi } from "date-fns/locale/hi";

const devanagariDigits = "०१२३४५६७८९";

/** In distances, date-fns misspells "in" and writes other digits than the rest of the app does. */
export const dateLocale: Locale = {
  ...hi,
  formatDistance(token, count, { addSuffix, comparison = 0 } = {}) {
    const distance = hi
      .formatDistance(token, count)
      .replace(/[०-९]/g, (digit) => String(devanagariDigits.indexOf(digit)));
    if (!addSuffix) return distance;
    return `${distance} ${comparison > 0 ? "में" : "पहले"}`;
  },
};

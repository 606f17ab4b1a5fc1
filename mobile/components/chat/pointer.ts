/** With a mouse comes a keyboard: Enter then sends, and a click selects text instead of opening a menu. */
export const hasMouse: boolean = false;

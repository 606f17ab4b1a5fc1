/** Only what the admin changed is sent, so that a colleague's change to another field is not undone. */
export function changedFields<Values extends object>(values: Values, initial: object): Partial<Values> {
  const before = new Map(Object.entries(initial));
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before.get(name)),
    ),
  ) as Partial<Values>;
}

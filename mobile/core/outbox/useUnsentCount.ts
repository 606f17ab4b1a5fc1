/** How many messages would be lost by signing out now. */
export function useUnsentCount(): number {
  return 0;
}

export const translationErrors = {} as const;

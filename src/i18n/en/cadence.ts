export const cadence = {} as const;

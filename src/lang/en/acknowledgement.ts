export const acknowledgement = {} as const;

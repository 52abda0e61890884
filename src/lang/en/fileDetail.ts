export const fileDetail = {} as const;

export const newFile = {} as const;

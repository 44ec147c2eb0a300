export const erd = {} as const;

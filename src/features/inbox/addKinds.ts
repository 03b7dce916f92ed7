export const ADD_KINDS = ['link', 'file', 'feed'] as const;

export type AddKind = (typeof ADD_KINDS)[number];

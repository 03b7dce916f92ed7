export type Push = Record<string, never>;

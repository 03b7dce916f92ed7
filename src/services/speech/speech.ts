export type Speech = Record<string, never>;

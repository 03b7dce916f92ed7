export type ShareIntent = Record<string, never>;

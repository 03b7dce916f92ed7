export const PLACEHOLDER_TITLE = 'Untitled';

/* The camelCase custom properties come from the app: see appearance.ts. */
@import './base.css';
@import './prose.css';
@import './figures.css';
@import './ending.css';
@import './overlays.css';
@import './paged.css';

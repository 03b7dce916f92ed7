/** The header and the floating bar overlay the page, which keeps these heights clear for them. */
export const HEADER_HEIGHT = 56;
export const FLOATING_BAR_HEIGHT = 56;

export const CONTROLS_ANIMATION = { duration: 200 };

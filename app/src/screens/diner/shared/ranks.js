/** How pressing a plan is, which is also the order that plans are listed in. */
export const URGENT = 0;
export const CURRENT = 1;
export const ENDED = 2;

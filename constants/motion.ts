// Reanimated skips these animations while the system's Reduce Motion setting is on.

/** For controls and sheets. */
export const QUICK_SPRING = { duration: 220, dampingRatio: 1 } as const;

/** For a dial that moves from one value to another. */
export const DIAL_SPRING = { duration: 450, dampingRatio: 0.7 } as const;

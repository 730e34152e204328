/** Reanimated skips its animations by itself when the system's Reduce Motion is on. */
export const TRANSITION_MS = 220;

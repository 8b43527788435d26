/** Reanimated skips these animations when the system's reduced-motion setting is on. */
export const MOTION = {
  pressScale: 0.97,
  press: { duration: 120 },
  toggle: { duration: 180 },
  pulse: { duration: 900 },
  slide: { damping: 22, stiffness: 240, mass: 0.9 },
  pop: { damping: 12, stiffness: 180, mass: 0.8 },
} as const;

export const RADIUS = {
  badge: 8,
  tile: 14,
  input: 16,
  card: 20,
  header: 22,
  hero: 24,
  tabBar: 26,
  button: 28,
  sheet: 32,
  pill: 999,
} as const;

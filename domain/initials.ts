const NAME_PARTICLES = ['da', 'das', 'de', 'do', 'dos', 'e'];

/** Returns the first letters of the first two words. Particles, symbols and emoji are skipped. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .filter(word => /^[\p{L}\d]/u.test(word))
    .filter(word => !NAME_PARTICLES.includes(word.toLowerCase()))
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

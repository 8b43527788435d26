/** For a date that starts a line, since Portuguese weekday and month names are lowercase. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

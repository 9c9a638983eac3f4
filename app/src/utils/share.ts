/** How much of a bar or arc `part` fills, from 0 to 1. */
export function shareOf(part: number, whole: number): number {
  return part <= 0 ? 0 : Math.min(1, part / whole);
}

import { cityOf, foldedWords, type TimeZoneChoice } from '@receptionist/contract';

/** The zones whose city, name or country has every word typed; those of `homeRegion` come first. */
export function searchTimeZones(
  zones: readonly TimeZoneChoice[],
  typed: string,
  homeRegion: string | null | undefined,
): TimeZoneChoice[] {
  const wanted = foldedWords(typed);
  const found = zones.filter(({ id, name, country }) => {
    const words = foldedWords(`${cityOf(id)} ${name} ${country}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
  const isHome = ({ region }: TimeZoneChoice) => Number(region === homeRegion);
  return found.sort((a, b) => isHome(b) - isHome(a));
}

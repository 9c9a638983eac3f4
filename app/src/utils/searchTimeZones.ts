import { cityOf, foldedWords, type TimeZoneChoice } from '@receptionist/contract';

/** The zones whose city, name or country has every word typed; the chosen one leads, then home. */
export function searchTimeZones(
  zones: readonly TimeZoneChoice[],
  typed: string,
  first: { chosen: string; region: string | null | undefined },
): TimeZoneChoice[] {
  const wanted = foldedWords(typed);
  const found = zones.filter(({ id, name, country }) => {
    const words = foldedWords(`${cityOf(id)} ${name} ${country}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
  const rank = ({ id, region }: TimeZoneChoice) =>
    id === first.chosen ? 2 : Number(region === first.region);
  return found.sort((a, b) => rank(b) - rank(a));
}

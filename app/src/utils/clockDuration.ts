/** Seconds as a player shows them: `1:01`, or `1:02:03` from an hour up. */
export function clockDuration(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  const [hours, minutes, seconds] = [
    Math.floor(whole / 3600),
    Math.floor(whole / 60) % 60,
    whole % 60,
  ];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

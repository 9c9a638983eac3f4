export function OfflineBar() {
  return null;
}

/** Browsers allow a new tab only during the tap, so it opens blank and gets its address later. */
export async function browse(address: Promise<string>, onReturn: () => void): Promise<void> {
  const tab = window.open();
  try {
    (tab ?? window).location.assign(await address);
  } catch (error) {
    tab?.close();
    throw error;
  }
  window.addEventListener('focus', onReturn, { once: true });
}

export async function openInBrowser(findUrl) {
  // Safari allows a new tab only straight after the tap, not after a request.
  const tab = window.open();
  try {
    const url = await findUrl();
    if (tab) tab.opener = null;
    (tab ?? window).location.assign(url);
  } catch (error) {
    tab?.close();
    throw error;
  }
}

/** Kills the renderer. Unlike a close or reload, this gives the page no event on which to save. */
export async function crashPage(page) {
  const devTools = await page.context().newCDPSession(page);
  const crashEvent = page.waitForEvent('crash');
  devTools.send('Page.crash').catch(() => {});
  await crashEvent;
}

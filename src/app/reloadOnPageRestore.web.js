/** Back can restore a page from memory, with the answers of a guest who has since handed the device on. */
export function reloadOnPageRestore() {
  window.addEventListener('pageshow', ({ persisted }) => {
    if (!persisted || !window.location.pathname.startsWith('/a/')) return;
    // The runner's unload warning could cancel the reload.
    document.body.hidden = true;
    window.location.reload();
  });
}

/** Only a browser has a back/forward cache. */
export function reloadOnPageRestore() {}

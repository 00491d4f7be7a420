/** An installed app already opens with no connection. */
export function keepAppOffline() {}

/** A native app has no page unload to intercept. */
export function useUnloadWarning() {}

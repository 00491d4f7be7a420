// The SDK that @sentry/react-native wraps. The wrapper shares Animated with the account chunk, and Metro
// loads modules shared by two lazy chunks up front.
export { captureException, init } from '@sentry/browser';

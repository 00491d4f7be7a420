// Navigation has no gestures in a browser, so a guest need not download the library.
export { View as GestureRoot } from 'react-native';

/** react-native-screens already detaches an unfocused screen. */
export const unfocusedSceneStyle = undefined;

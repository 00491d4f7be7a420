/** react-native-web answers the space bar only on buttons. */
export const choosingProps = (onPress) => ({
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

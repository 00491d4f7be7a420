import { StyleSheet } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';

// Past this, large type would push the camera off a phone's screen.
const LONG_PROMPT_CHARS = 160;

export const Prompt = ({ text }) => (
  <>
    <Text
      variant={text.length > LONG_PROMPT_CHARS ? 'value' : 'heading'}
      center
      aria-live="polite"
      style={styles.prompt}
    >
      {text}
    </Text>
    <Announcement message={text} />
  </>
);

const styles = StyleSheet.create({
  prompt: { marginTop: space.sm },
});

import { mdiImageOffOutline } from '@mdi/js';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const LABELS = { id: 'ID photo', selfie: 'Selfie' };

function Photo({ label, photo, isLarge, onResize }) {
  const [isBroken, setIsBroken] = useState(false);
  const hasFailed = isBroken || Boolean(photo.error);
  const reload = () => photo.renew().then(() => setIsBroken(false));
  const [hint, onPress] = hasFailed
    ? ['Did not load. Retry', reload]
    : [isLarge ? 'Shrink' : 'Enlarge', onResize];
  return (
    <Touch label={`${label}. ${hint}`} onPress={onPress} style={[styles.photo, !isLarge && styles.half]}>
      <View style={styles.frame}>
        {hasFailed && <Icon path={mdiImageOffOutline} tone="muted" />}
        {hasFailed && (
          <Text variant="small" center>
            {hint}
          </Text>
        )}
        {photo.url && !hasFailed ? (
          // Not cached, so that no copy outlives the photo's deletion.
          <Image
            source={photo.url}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            onError={() => setIsBroken(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <Text variant="label" center>
        {label}
      </Text>
    </Touch>
  );
}

/** The photos side by side; a tap shows them full width, since the face on a card is small. */
export function PhotoPair({ kinds, photos }) {
  const [isLarge, setIsLarge] = useState(false);
  return (
    <View style={[styles.pair, !isLarge && styles.sideBySide]}>
      {kinds.map((kind) => (
        <Photo
          key={kind}
          label={LABELS[kind]}
          photo={photos[kind]}
          isLarge={isLarge}
          onResize={() => setIsLarge(!isLarge)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  photo: { gap: space.xs, justifyContent: 'flex-start', borderRadius: radius.key },
  half: { flex: 1, maxWidth: '50%' },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.area,
    backgroundColor: colors.deep,
  },
});

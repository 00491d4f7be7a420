import { Platform } from 'react-native';

export const fontFamilies = {
  display: 'BowlbyOneSC',
  heavy: 'NunitoBlack',
  plain: 'NunitoSemiBold',
  code: Platform.select({ ios: 'Menlo', android: 'monospace' }),
};

/** A phone scales text by itself. */
export const textSize = (points) => points;

import { Platform } from 'react-native';

export const fontFamilies = {
  display: 'BowlbyOneSC',
  heavy: 'NunitoBlack',
  plain: 'NunitoSemiBold',
  code: Platform.select({ ios: 'Menlo', android: 'monospace' }),
};

/** iOS clips the display font's accents when lineHeight / fontSize is below this ratio. */
export const minDisplayLineHeightRatio = Platform.OS === 'ios' ? 1.5 : 1;

/** A phone scales text by itself. */
export const textSize = (points) => points;

import { useId } from 'react';
import { colors } from '../../styles/theme';
import { Defs, LinearGradient, Stop, Svg } from '../Svg';

/** A square drawing. `children` gets the warm gradient, to use as a fill or a stroke. */
export function WarmPaint({ size, box = size, children }) {
  const id = `warm${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${box} ${box}`} aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.ember} />
          <Stop offset="1" stopColor={colors.gold} />
        </LinearGradient>
      </Defs>
      {children(`url(#${id})`)}
    </Svg>
  );
}

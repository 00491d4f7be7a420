import { colors, markShapes } from '../../styles/brand';
import { Circle, G, Rect } from '../Svg';
import { WarmPaint } from '../WarmPaint';

export function Mark({ size = 84, onWarm }) {
  return (
    <WarmPaint size={size} box={100}>
      {(warm) => (
        <G>
          {markShapes.steps.map((step) => (
            <Rect key={step.x} {...step} fill={onWarm ? colors.deep : warm} />
          ))}
          <Circle {...markShapes.dot} fill={onWarm ? colors.text : colors.gold} />
        </G>
      )}
    </WarmPaint>
  );
}

import type {ReactElement} from 'react';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import {useColors} from '../theme';

const TEXT_LINE_WIDTHS = [44, 32, 44, 26];

function Receipt({transform}: {transform: string}): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect width={66} height={84} rx={9} fill={colors.paper} stroke={colors.paperEdge} />
      <Rect x={20} y={13} width={26} height={6} rx={1} fill={colors.paperInk} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={11}
          y={29 + index * 9}
          width={width}
          height={3}
          rx={1}
          fill={colors.paperLine}
        />
      ))}
      <Rect x={35} y={67} width={20} height={3.5} rx={1} fill={colors.paperInk} />
    </G>
  );
}

export function ReceiptsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={148} height={148} viewBox="0 0 148 148">
      <Circle cx={74} cy={74} r={74} fill={colors.primaryTint} />
      <Receipt transform="translate(20 44) rotate(-12) scale(0.9)" />
      <Receipt transform="translate(63 26) rotate(8)" />
    </Svg>
  );
}

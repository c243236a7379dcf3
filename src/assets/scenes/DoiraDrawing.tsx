import { range } from 'es-toolkit';
import { Circle, Ellipse, G } from 'react-native-svg';
import { palette } from '../../theme/palette';

/** The frame drum, centered on the origin, with a radius of 50. */
export function DoiraDrawing({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Circle r={50} fill={palette.wood} />
      <Circle r={41} fill={palette.white} />
      {range(0, 360, 20).map(angle => (
        <Circle
          key={angle}
          cy={-45.5}
          r={2.3}
          fill={palette.yellowLight}
          transform={`rotate(${angle})`}
        />
      ))}
      {range(0, 360, 45).map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Ellipse
            cy={-20}
            rx={6.5}
            ry={12}
            fill={angle % 90 === 0 ? palette.pink : palette.pinkLight}
          />
          <Circle cy={-34} r={2.2} fill={palette.blue} transform="rotate(22.5)" />
        </G>
      ))}
      <Circle r={8} fill={palette.yellow} />
    </G>
  );
}

import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme/palette';

/** A painter's palette and a brush, centered on the origin, about 100 high. */
export function PaintsDrawing({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-56 2 C-56 -28 -30 -46 0 -46 C30 -46 52 -30 52 -8 C52 10 34 8 24 12 C12 17 24 30 14 40 C-6 56 -56 38 -56 2 Z"
        fill={palette.white}
        stroke={palette.pinkLight}
        strokeWidth={3}
      />
      <Circle cx={-36} cy={4} r={9} fill={palette.pink} />
      <Circle cx={-24} cy={-21} r={9} fill={palette.yellow} />
      <Circle cx={2} cy={-28} r={9} fill={palette.green} />
      <Circle cx={27} cy={-17} r={9} fill={palette.blue} />
      <Circle cx={-10} cy={26} r={7} fill={palette.petal} />
      <G transform="translate(46 8) rotate(28)">
        <Rect x={-3.5} y={-14} width={7} height={58} rx={3.5} fill={palette.wood} />
        <Rect x={-4.5} y={-24} width={9} height={12} rx={1.5} fill={palette.blueInk} />
        <Path
          d="M-4.5 -24 C-12 -34 -4 -42 2 -52 C4 -42 12 -34 4.5 -24 Z"
          fill={palette.pinkBright}
        />
      </G>
    </G>
  );
}

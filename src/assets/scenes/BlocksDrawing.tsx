import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../theme/palette';

/** A domed building of toy blocks, standing on the origin, 104 high. */
export function BlocksDrawing({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect x={-58} y={-34} width={30} height={34} rx={5} fill={palette.pink} />
      <Circle cx={-43} cy={-17} r={7} fill={palette.white} />
      <Path
        d="M-55 -39 L-43 -60 L-31 -39 Z"
        fill={palette.green}
        stroke={palette.green}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Rect x={-26} y={-46} width={52} height={46} rx={5} fill={palette.yellow} />
      <Path d="M-11 0 V-18 Q-11 -27 0 -33 Q11 -27 11 -18 V0 Z" fill={palette.white} />
      <Rect x={-20} y={-62} width={40} height={14} rx={4} fill={palette.pinkLight} />
      <Path d="M-19 -64 Q-28 -88 0 -104 Q28 -88 19 -64 Z" fill={palette.blue} />
      <Rect x={28} y={-28} width={28} height={28} rx={5} fill={palette.blueInk} />
      <Rect x={30} y={-54} width={24} height={24} rx={5} fill={palette.green} />
      <Circle cx={42} cy={-66} r={10} fill={palette.pink} />
    </G>
  );
}

import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../../theme/palette';

const SPARKLE_PATH = 'M0 -9 Q1.5 -1.5 9 0 Q1.5 1.5 0 9 Q-1.5 1.5 -9 0 Q-1.5 -1.5 0 -9 Z';

export function NoteDrawing({ transform, color }: { transform: string; color: string }) {
  return (
    <G transform={transform} fill={color}>
      <Path d="M-4 12 V-14 L18 -19 V7 H15 V-10 L-1 -6.5 V12 Z" />
      <Ellipse cx={-7.5} cy={12} rx={6.5} ry={5} />
      <Ellipse cx={11.5} cy={7} rx={6.5} ry={5} />
    </G>
  );
}

/** Sparkles and dots around the edges of a 320 by 140 scene. */
export function ConfettiDrawing() {
  return (
    <G>
      <Path d={SPARKLE_PATH} fill={palette.yellow} transform="translate(30 26)" />
      <Path d={SPARKLE_PATH} fill={palette.pinkLight} transform="translate(292 22) scale(1.1)" />
      <Path d={SPARKLE_PATH} fill={palette.blue} transform="translate(306 122) scale(0.7)" />
      <Circle cx={94} cy={14} r={3} fill={palette.pinkLight} />
      <Circle cx={10} cy={76} r={3} fill={palette.green} />
      <Circle cx={256} cy={12} r={2.5} fill={palette.green} />
    </G>
  );
}

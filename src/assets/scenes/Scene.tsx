import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '../../theme/palette';
import { BlocksDrawing } from './BlocksDrawing';
import { DoiraDrawing } from './DoiraDrawing';
import { ConfettiDrawing, NoteDrawing } from './Ornaments';
import { PaintsDrawing } from './PaintsDrawing';

const SCENES = {
  welcome: (
    <>
      <BlocksDrawing transform="translate(58 126) scale(0.74)" />
      <PaintsDrawing transform="translate(258 92) scale(0.7)" />
      <DoiraDrawing transform="translate(160 72) scale(1.12)" />
      <NoteDrawing transform="translate(228 28) rotate(10) scale(0.7)" color={palette.blue} />
    </>
  ),
  play: (
    <>
      <BlocksDrawing transform="translate(160 124)" />
      <Circle cx={66} cy={106} r={18} fill={palette.yellow} />
      <Path d="M50 99 Q66 112 83 101" stroke={palette.white} strokeWidth={5} fill="none" />
      <Path d="M234 124 A22 22 0 0 1 278 124" stroke={palette.pink} strokeWidth={7} fill="none" />
      <Path d="M243 124 A13 13 0 0 1 269 124" stroke={palette.yellow} strokeWidth={7} fill="none" />
    </>
  ),
  music: (
    <>
      <DoiraDrawing transform="translate(160 70) scale(1.1)" />
      <NoteDrawing transform="translate(62 84) rotate(-12)" color={palette.blue} />
      <NoteDrawing transform="translate(250 62) rotate(10) scale(1.15)" color={palette.pink} />
    </>
  ),
  art: (
    <>
      <Path
        d="M34 104 Q48 60 62 88 T88 64"
        stroke={palette.blue}
        strokeWidth={9}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M240 100 Q254 112 264 90 T288 72"
        stroke={palette.yellow}
        strokeWidth={9}
        strokeLinecap="round"
        fill="none"
      />
      <PaintsDrawing transform="translate(160 72) scale(1.08)" />
    </>
  ),
};

interface Props {
  name: keyof typeof SCENES;
  height: number;
}

export const Scene = memo(function Scene({ name, height }: Props) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 320 140">
        <ConfettiDrawing />
        {SCENES[name]}
      </Svg>
    </View>
  );
});

import { Text as NativeText, type TextProps } from 'react-native';
import { LIMITED_FONT_SCALE, colors, typography, type TextPreset } from '../../theme';

const TITLE_PRESETS: readonly TextPreset[] = ['pageTitle', 'section', 'barTitle'];

interface Props extends TextProps {
  preset?: TextPreset;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({ preset = 'body', color, isMuted, isCentered, style, ...props }: Props) {
  const appearance = {
    color: color ?? (isMuted ? colors.textMuted : colors.text),
    textAlign: isCentered ? 'center' : undefined,
    // Lets text in a row wrap instead of pushing its neighbours off the screen.
    flexShrink: 1,
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_PRESETS.includes(preset) ? LIMITED_FONT_SCALE : undefined}
      style={[typography[preset], appearance, style]}
      {...props}
    />
  );
}

import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type TextPreset } from '../../theme';

/** Titles are large already, and at 200% a long word would not fit the screen. */
const MAX_TITLE_SCALE = 1.4;

interface Props extends TextProps {
  preset?: TextPreset;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({
  preset = 'body',
  color,
  isMuted,
  isCentered,
  style,
  ...props
}: Props) {
  const appearance = {
    color: color ?? (isMuted ? colors.textMuted : colors.text),
    textAlign: isCentered ? 'center' : undefined,
    // Lets text in a row wrap instead of pushing its neighbours off the screen.
    flexShrink: 1,
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={
        preset === 'pageTitle' ? MAX_TITLE_SCALE : undefined
      }
      style={[typography[preset], appearance, style]}
      {...props}
    />
  );
}

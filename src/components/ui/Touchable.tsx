import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. Required, so that no control lacks one. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, onPress, role = 'button', style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

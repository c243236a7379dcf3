import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

/** A white group of rows with hairlines between them, under an optional heading. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" preset="overline" color={colors.brand}>
          {title}
        </Text>
      )}
      <Card gap="none" style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

function RowContent({ icon, title, subtitle, children }: PropsWithChildren<RowProps>) {
  return (
    <Row style={styles.row}>
      <IconDisc name={icon} size={36} />
      <Column gap="none" isFlexible>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text preset="detail" isMuted>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function ListRow({ onPress, ...content }: RowProps & { onPress: () => void }) {
  return (
    <Touchable
      label={content.subtitle ? `${content.title}, ${content.subtitle}` : content.title}
      onPress={onPress}
    >
      <RowContent {...content}>
        <Icon name="chevron-right" color={colors.control} />
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...content }: SwitchRowProps) {
  // The whole row is the touch target; a screen reader gets the switch itself.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <Switch
          aria-label={content.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.control, true: colors.accent }}
          thumbColor={colors.surface}
        />
      </RowContent>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  row: { minHeight: sizes.control, paddingVertical: space.md },
});

import { colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  color?: string;
}

export function Fact({ icon, text, color }: Props) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={19} color={color ?? colors.accent} />
      <Text preset="detail" color={color} isMuted>
        {text}
      </Text>
    </Row>
  );
}

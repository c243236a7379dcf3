import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { LIMITED_FONT_SCALE, sizes, space } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
}

/** A large title on the first screen of a stack, and a bar with a back button on the others. */
export function PageHeader({ title, subtitle, headerActions }: PageHeaderProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const route = useRoute();
  const isRoot = useNavigationState(state => state.routes[0]?.key === route.key);

  return (
    <Row
      gap="none"
      align={isRoot ? 'flex-start' : 'center'}
      style={[styles.header, isRoot && styles.rootHeader]}
    >
      {!isRoot && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          preset={isRoot ? 'pageTitle' : 'barTitle'}
          numberOfLines={isRoot ? 1 : 2}
          adjustsFontSizeToFit={isRoot}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            preset="detail"
            isMuted
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {headerActions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: space.xs },
  rootHeader: { paddingLeft: space.lg, paddingTop: space.sm },
});

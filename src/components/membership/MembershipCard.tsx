import { StyleSheet } from 'react-native';
import {
  getMembershipStatus,
  type Membership,
  type MembershipStatus,
} from '../../../domain/membership/membership';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import type { FamilyChild } from '../../store/selectors/family';
import { childColorSets, colors, tones, type Tone } from '../../theme';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { Badge, Card, Column, Fact, Row, Text } from '../ui';
import { ClassCounter } from './ClassCounter';

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  active: 'success',
  not_started: 'info',
  frozen: 'info',
  used_up: 'neutral',
  expired: 'neutral',
};

interface Props {
  membership: Membership;
  child: FamilyChild;
  bookedCount: number;
}

export function MembershipCard({ membership, child, bookedCount }: Props) {
  const { t, formatDate } = useLocalization();
  const status = useAppSelector(state => getMembershipStatus(membership, selectToday(state)));
  const colorSet = childColorSets[child.color];
  const { total, remaining, validFrom, validTo } = membership;

  return (
    <Card style={[styles.card, { backgroundColor: colorSet.wash, borderColor: colorSet.accent }]}>
      <Row>
        <Column gap="xs" align="flex-start" isFlexible>
          <Text preset="section">{membership.packageTitle}</Text>
          <Badge
            label={t(`membership.status.${status}`)}
            colorSet={{ ...tones[STATUS_TONES[status]], wash: colors.surface }}
          />
        </Column>
        <AnimalAvatar appearance={child} size={56} />
      </Row>
      <Row gap="sm" align="baseline" isWrapping>
        <Text preset="pageTitle" color={colorSet.ink}>{`${remaining} / ${total}`}</Text>
        <Text isMuted>{t('membership.remainingCaption')}</Text>
      </Row>
      <ClassCounter total={total} remaining={remaining} colorSet={colorSet} />
      <Column gap="xs">
        <Fact
          icon="calendar-range"
          color={colors.text}
          text={`${formatDate(validFrom)} – ${formatDate(validTo)}`}
        />
        {bookedCount > 0 && (
          <Fact
            icon="calendar-check-outline"
            color={colors.text}
            text={t('booking.classesBooked', { count: bookedCount })}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2 } });

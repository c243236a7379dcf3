import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useMembershipSummary } from '../../hooks/membership/useMembershipSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectIsOffline, selectNow } from '../../store/selectors/device';
import { selectIsCarer } from '../../store/selectors/role';
import { childColorSets, colors, radii, space } from '../../theme';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { Card, Column, EmptyMessage, LoadingState, Row, Text } from '../ui';

interface Props {
  record: FamilyRecord;
  codeSize: number;
}

export function PassCard({ record: { child, memberships }, codeSize }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  const pass = useAppSelector(state =>
    state.pass.passes?.find(
      ({ childId, expiresAt }) => childId === child.id && expiresAt > selectNow(state),
    ),
  );
  const isCarer = useAppSelector(selectIsCarer);
  const membershipSummary = useMembershipSummary(memberships);
  const { wash, accent } = childColorSets[child.color];

  return (
    <Card style={[styles.card, { backgroundColor: wash, borderColor: accent }]}>
      <Row>
        <AnimalAvatar appearance={child} size={56} />
        <Column gap="none" isFlexible>
          <Text preset="section">{child.name}</Text>
          {!isCarer && <Text preset="detail">{membershipSummary}</Text>}
        </Column>
      </Row>
      <View style={styles.window}>
        {pass && (
          <View
            accessible
            role="img"
            aria-label={t('pass.codeLabel', { name: child.name })}
            style={styles.code}
          >
            <QRCode value={pass.token} size={codeSize} />
          </View>
        )}
        {!pass &&
          (isOffline ? (
            <EmptyMessage icon="wifi-off" title={t('pass.connectToRefresh')} />
          ) : (
            <LoadingState rowCount={1} rowHeight={codeSize} />
          ))}
      </View>
      {pass && (
        <Text preset="caption" isMuted isCentered>
          {t('pass.worksOfflineUntil', { time: formatDayAndTime(pass.expiresAt) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderRadius: radii.sheet },
  window: { borderRadius: radii.card, backgroundColor: colors.surface },
  // The padding is the quiet zone that scanners need.
  code: { alignItems: 'center', padding: space.xl },
});

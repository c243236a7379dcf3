import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ClassSession } from '../../../../domain/schedule/session';
import { formatCenterTime } from '../../../../domain/time';
import { useSessionStatus } from '../../../hooks/schedule/useSessionStatus';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectNow } from '../../../store/selectors/device';
import { childColorSets, colors, programColors, radii, space, tones } from '../../../theme';
import { AnimalAvatar } from '../../family/AnimalAvatar';
import { Icon, Text, Touchable } from '../../ui';
import { PROGRAM_ICONS } from '../programIcons';

const TILE_MARGIN = 2;
const SMALL_TEXT = {
  title: 'captionStrong',
  detail: 'small',
  lineHeight: 15,
  avatarSize: 20,
} as const;
const LARGE_TEXT = {
  title: 'cardTitle',
  detail: 'detail',
  lineHeight: 22,
  avatarSize: 28,
} as const;
const MIN_SIZE_FOR_LARGE_TEXT = 130;
const MIN_WIDTH_FOR_TIME = 105;

interface Props {
  session: ClassSession;
  left: number;
  top: number;
  width: number;
  height: number;
  onPress: (sessionId: string) => void;
}

/** Shows as many lines as its height allows, in the order title, places, time and age, teacher. */
export const ClassTile = memo(function ClassTile({
  session,
  left,
  top,
  width,
  height,
  onPress,
}: Props) {
  const { formatAgeRange } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const hasStarted = useAppSelector(state => session.start <= selectNow(state));
  const { places, bookedChildren, spokenLabel } = useSessionStatus(session);

  const text =
    Math.min(width, height) >= MIN_SIZE_FOR_LARGE_TEXT * fontScale ? LARGE_TEXT : SMALL_TEXT;
  const lineCount = Math.floor((height - space.md) / (text.lineHeight * fontScale));
  const { wash, accent } = hasStarted ? tones.neutral : programColors[session.programId];
  const frame = { left, top, width: width - 2 * TILE_MARGIN, height: height - 2 * TILE_MARGIN };
  const borderColor = bookedChildren?.[0] ? childColorSets[bookedChildren[0].color].accent : wash;

  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress(session.id)}
      style={[styles.tile, frame, { backgroundColor: wash, borderColor }]}
    >
      <View style={[styles.stripe, { backgroundColor: accent }]} />
      <Text
        preset={text.title}
        numberOfLines={lineCount >= 5 ? 2 : 1}
        isMuted={hasStarted}
        style={styles.line}
      >
        {session.title}
      </Text>
      {lineCount >= 3 && (
        <Text preset={text.detail} numberOfLines={1} isMuted style={styles.line}>
          {width >= MIN_WIDTH_FOR_TIME * fontScale && `${formatCenterTime(session.start)} · `}
          {formatAgeRange(session)}
        </Text>
      )}
      {lineCount >= 4 && (
        <Text preset={text.detail} numberOfLines={1} isMuted style={styles.line}>
          {session.teacherName}
        </Text>
      )}
      {lineCount >= 2 && (
        <View style={styles.footer}>
          <Text
            preset={text.detail}
            numberOfLines={1}
            color={hasStarted ? colors.textMuted : places.colorSet.ink}
            style={styles.places}
          >
            {places.label}
          </Text>
          {!bookedChildren && width >= MIN_WIDTH_FOR_TIME * fontScale && (
            <Icon name={PROGRAM_ICONS[session.programId]} size={text.avatarSize} color={accent} />
          )}
          {bookedChildren?.map(child => (
            <AnimalAvatar key={child.id} appearance={child} size={text.avatarSize} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    margin: TILE_MARGIN,
    paddingLeft: 7,
    paddingRight: 1,
    paddingVertical: space.xxs,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  line: { flexShrink: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: 'auto' },
  places: { flexGrow: 1, fontWeight: '700' },
});

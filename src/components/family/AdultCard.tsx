import type { PropsWithChildren } from 'react';
import {
  getAdultStatus,
  type AdultAccess,
  type FamilyAdult,
} from '../../../domain/family/familyAdult';
import { getCenterDay } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { tones } from '../../theme';
import { Badge, Card, Column, IconDisc, Row, Text } from '../ui';

export function AccessDescription({ access }: { access: AdultAccess }) {
  const { t } = useLocalization();
  return (
    <>
      <IconDisc name={access === 'carer' ? 'hand-heart-outline' : 'account-heart-outline'} />
      <Column gap="none" isFlexible>
        <Text preset="cardTitle">{t(`adults.access.${access}`)}</Text>
        <Text preset="detail" isMuted>
          {t(`adults.accessHints.${access}`)}
        </Text>
      </Column>
    </>
  );
}

/** `children` are the actions. */
export function AdultCard({
  adult,
  title,
  children,
}: PropsWithChildren<{ adult: FamilyAdult; title: string }>) {
  const { t, formatDate } = useLocalization();
  const isExpired = useAppSelector(state => getAdultStatus(adult, selectNow(state)) === 'expired');

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Text preset="barTitle">{title}</Text>
        {adult.expiresAt !== null && (
          <Badge
            label={
              isExpired
                ? t('adults.expired')
                : t('adults.invitedUntil', { date: formatDate(getCenterDay(adult.expiresAt)) })
            }
            colorSet={isExpired ? tones.neutral : tones.info}
          />
        )}
      </Row>
      <Row>
        <AccessDescription access={adult.access} />
      </Row>
      {children}
    </Card>
  );
}

import { use } from 'react';
import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { Card, IconDisc, Page, Row, Text } from '../../components/ui';
import { UidContext } from '../../hooks/auth/useUid';
import { useLocalization } from '../../hooks/useLocalization';

const TOPICS = [
  { key: 'kept', icon: 'database-outline' },
  { key: 'visibility', icon: 'eye-outline' },
  { key: 'processors', icon: 'server-network' },
  { key: 'phone', icon: 'cellphone-lock' },
  { key: 'deletion', icon: 'trash-can-outline' },
] as const;

/** Also reachable before sign-in. */
export function PrivacyScreen() {
  const { t } = useLocalization();
  const isSignedIn = use(UidContext) !== null;
  return (
    <Page title={t(isSignedIn ? 'privacy.menuTitle' : 'privacy.title')}>
      {TOPICS.map(({ key, icon }) => (
        <Card key={key} gap="sm">
          <Row>
            <IconDisc name={icon} size={36} />
            <Text role="heading" preset="cardTitle">
              {t(`privacy.${key}.title`)}
            </Text>
          </Row>
          <Text preset="detail">{t(`privacy.${key}.text`)}</Text>
        </Card>
      ))}
      {isSignedIn && <DeleteAccountButton />}
    </Page>
  );
}

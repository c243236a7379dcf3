import { ChildSummaryCard } from '../../components/family/ChildSummaryCard';
import { InvitationBanner } from '../../components/family/InvitationBanner';
import { NoChildrenMessage } from '../../components/family/NoChildrenMessage';
import { ProfileRow } from '../../components/family/ProfileRow';
import { Button, ListGroup, LoadingState, Page, Row } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { selectOpenInvitation } from '../../store/selectors/adults';
import { selectChildRecords } from '../../store/selectors/booking';
import { selectIsFamilyOwner } from '../../store/selectors/family';

export function FamilyScreen({ navigation }: ScreenProps<'Family'>) {
  const { t } = useLocalization();
  const records = useAppSelector(selectChildRecords);
  const isOwner = useAppSelector(selectIsFamilyOwner);
  const isInvited = useAppSelector(selectOpenInvitation) !== undefined;
  const refresh = useRefresh();

  return (
    <Page title={t('family.title')} refresh={refresh}>
      {isInvited && (
        <Row>
          <InvitationBanner />
        </Row>
      )}
      {!records && <LoadingState rowCount={2} rowHeight={160} />}
      {records?.length === 0 && <NoChildrenMessage />}
      {records?.map(record => (
        <ChildSummaryCard key={record.child.id} record={record} />
      ))}
      {isOwner && records && records.length > 0 && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('family.addChild')}
          onPress={() => navigation.navigate('ChildForm')}
        />
      )}
      <ListGroup title={t('family.profile')}>
        <ProfileRow />
      </ListGroup>
    </Page>
  );
}

import { useState } from 'react';
import { UpcomingBookings } from '../../components/booking/UpcomingBookings';
import { ChildHeading } from '../../components/family/ChildHeading';
import { DeleteChildDialog } from '../../components/family/DeleteChildDialog';
import { AttendanceSection } from '../../components/membership/AttendanceSection';
import { ChildMemberships } from '../../components/membership/ChildMemberships';
import { Button, Card, Fact, IconButton, LoadingState, Page, Section } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildRecord } from '../../store/selectors/booking';
import { selectChild, selectChildren, selectIsFamilyOwner } from '../../store/selectors/family';

export function ChildCardScreen({ navigation, route }: ScreenProps<'ChildCard'>) {
  const { childId } = route.params;
  const { t, formatDate } = useLocalization();
  const record = useAppSelector(state => selectChildRecord(state, childId));
  const isDeleted = useAppSelector(
    state => selectChildren(state) !== null && !selectChild(state, childId),
  );
  const isOwner = useAppSelector(selectIsFamilyOwner);
  const refresh = useRefresh();
  const [isDeleting, setIsDeleting] = useState(false);
  useCloseScreenWhen(isDeleted);

  if (!record) {
    return (
      <Page title={t('family.childCard')}>
        <LoadingState rowHeight={140} />
      </Page>
    );
  }

  const { child } = record;
  const editButton = isOwner && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('ChildForm', { childId })}
    />
  );
  return (
    <Page title={t('family.childCard')} headerActions={editButton} refresh={refresh}>
      <Card>
        <ChildHeading child={child} />
        <Fact icon="cake-variant-outline" text={formatDate(child.birthDate)} />
        {child.notes ? <Fact icon="note-text-outline" text={child.notes} /> : null}
      </Card>
      <Section title={t('membership.title')}>
        <ChildMemberships record={record} />
      </Section>
      <UpcomingBookings childId={childId} />
      <AttendanceSection record={record} />
      {isOwner && (
        <Button
          variant="danger"
          isCompact
          icon="trash-can-outline"
          label={t('family.deleteChild')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && <DeleteChildDialog record={record} onClose={() => setIsDeleting(false)} />}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { findBooking } from '../../../domain/booking/eligibility';
import type { ClassSession } from '../../../domain/schedule/session';
import { useBookingForm } from '../../hooks/booking/useBookingForm';
import { useBookingSubmission } from '../../hooks/booking/useBookingSubmission';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyRecord } from '../../store/selectors/booking';
import { NoChildrenMessage } from '../family/NoChildrenMessage';
import { MaterialsSection } from '../material/MaterialsSection';
import { Card, ListGroup, Page, SegmentedControl, SubmitButton, Text } from '../ui';
import { BookingResultSheet } from './BookingResultSheet';
import { BuyPackageButton } from './BuyPackageButton';
import { CancellationTerms } from './CancellationTerms';
import { CandidateRow, isWrongAge } from './CandidateRow';
import { ClassInfoCard } from './ClassInfoCard';
import { SeriesPreviewCard } from './SeriesPreviewCard';

interface Props {
  session: ClassSession;
  records: readonly FamilyRecord[];
  preferredChildId: string | undefined;
}

export function ClassBookingPage({ session, records, preferredChildId }: Props) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const form = useBookingForm(session, records, preferredChildId);
  const { submission, outcomes, clearOutcomes } = useBookingSubmission(session.id, form);
  const { candidates, selected } = form;

  const isOnRoster = records.some(record => {
    const booking = findBooking(record, session.id);
    return booking && booking.status !== 'cancelled' && !booking.pendingAction;
  });
  const canBook = submission.isRunning || candidates.some(candidate => candidate.isBookable);
  const mainPurchase = canBook ? undefined : candidates.find(candidate => candidate.needsPackage);
  const names = selected.map(({ record }) => record.child.name).join(', ');
  const footer = canBook ? (
    <SubmitButton
      label={names ? t('booking.bookFor', { names }) : t('booking.book')}
      isDisabled={!names && !submission.isRunning}
      action={submission}
    />
  ) : (
    mainPurchase && <BuyPackageButton child={mainPurchase.record.child} isPrimary />
  );

  function leaveScreen() {
    clearOutcomes();
    navigation.goBack();
  }

  return (
    <Page title={session.title} footer={footer}>
      <ClassInfoCard session={session} />
      {records.length === 0 ? (
        <NoChildrenMessage />
      ) : (
        <>
          <SegmentedControl
            label={t('booking.howOften')}
            options={[
              { value: 'single', label: t('booking.thisClass') },
              { value: 'weekly', label: t('booking.everyWeekPermanent') },
            ]}
            value={form.mode}
            onChange={form.setMode}
          />
          <ListGroup title={t('booking.whoIsComing')}>
            {sortBy(candidates, [isWrongAge]).map(candidate => (
              <CandidateRow
                key={candidate.record.child.id}
                candidate={candidate}
                session={session}
                isSelected={selected.includes(candidate)}
                offersPurchase={candidate !== mainPurchase}
                onToggle={() => form.toggleChild(candidate.record.child.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {selected.length > 0 &&
        (form.mode === 'weekly' ? (
          <SeriesPreviewCard form={form} firstDay={session.day} />
        ) : (
          <CancellationTerms start={session.start} />
        ))}
      {session.description !== '' && (
        <Card gap="xs">
          <Text role="heading" preset="cardTitle">
            {t('booking.aboutClass')}
          </Text>
          <Text preset="detail" isMuted>
            {session.description}
          </Text>
        </Card>
      )}
      {isOnRoster && <MaterialsSection sessionId={session.id} />}
      {outcomes && (
        <BookingResultSheet
          session={session}
          outcomes={outcomes}
          onClose={clearOutcomes}
          onDone={leaveScreen}
        />
      )}
    </Page>
  );
}

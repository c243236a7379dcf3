import { MaterialsSection } from '../../components/material/MaterialsSection';
import { VisitBadge } from '../../components/membership/VisitRow';
import { RateVisitButton } from '../../components/review/RateVisitButton';
import { ClassHeading } from '../../components/schedule/ClassHeading';
import { Card, LoadingState, Page, Row } from '../../components/ui';
import { useSession } from '../../hooks/schedule/useSession';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectStoredBooking } from '../../store/selectors/booking';

/** A visit from before the app's first sync has no class or roster, and so no materials. */
function VisitMaterials({ sessionId }: { sessionId: string }) {
  return useSession(sessionId) ? <MaterialsSection sessionId={sessionId} /> : null;
}

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { t } = useLocalization();
  const visit = useAppSelector(state => selectStoredBooking(state, route.params.bookingId));

  return (
    <Page title={t('membership.visit')}>
      {visit ? (
        <>
          <Card>
            <ClassHeading summary={visit} showsDay />
            <Row>
              <VisitBadge visit={visit} />
            </Row>
            <RateVisitButton visit={visit} />
          </Card>
          {visit.status !== 'cancelled' && <VisitMaterials sessionId={visit.sessionId} />}
        </>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}

import { formatPhone } from '../../../domain/auth/phone';
import { AdultCard } from '../../components/family/AdultCard';
import { RemoveAdultButton } from '../../components/family/RemoveAdultButton';
import {
  Button,
  EmptyMessage,
  LoadingState,
  Page,
  Section,
  SubmitButton,
} from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { selectOpenInvitation, selectOwnAdultRecord } from '../../store/selectors/adults';
import { selectIsFamilyOwner } from '../../store/selectors/family';
import { familyAdultsListener } from '../../store/slices/familySlice';

export function AdultsScreen({ navigation }: ScreenProps<'Adults'>) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const isOwner = useAppSelector(selectIsFamilyOwner);
  const adults = useAppSelector(state => state.family.adults);
  const invitation = useAppSelector(selectOpenInvitation);
  const ownRecord = useAppSelector(selectOwnAdultRecord);
  const acceptance = useAction(
    async () => invitation && backend.callFunction('acceptInvitation', { adultId: invitation.id }),
  );
  useListener(familyAdultsListener, isOwner ? uid : null);

  const inviteButton = (
    <Button
      variant={invitation ? 'secondary' : 'primary'}
      icon="account-plus-outline"
      label={t('adults.invite')}
      onPress={() => navigation.navigate('InviteAdult')}
    />
  );
  return (
    <Page title={t('adults.title')} footer={isOwner && inviteButton}>
      {invitation && (
        <Section title={t('adults.youAreInvited')}>
          <AdultCard adult={invitation} title={invitation.inviterLabel}>
            <SubmitButton label={t('adults.accept')} action={acceptance} />
            <RemoveAdultButton
              key={invitation.id}
              adultId={invitation.id}
              intent="decline"
              subject={invitation.inviterLabel}
            />
          </AdultCard>
        </Section>
      )}
      {ownRecord && (
        <Section title={t('adults.yourFamily')}>
          <AdultCard adult={ownRecord} title={ownRecord.inviterLabel}>
            <RemoveAdultButton
              adultId={ownRecord.id}
              intent="leave"
              subject={ownRecord.inviterLabel}
            />
          </AdultCard>
        </Section>
      )}
      {(isOwner ? !adults : !ownRecord) && <LoadingState rowCount={1} rowHeight={160} />}
      {adults?.length === 0 && !invitation && (
        <EmptyMessage
          icon="account-multiple-plus-outline"
          title={t('adults.emptyTitle')}
          hint={t('adults.emptyHint')}
        />
      )}
      {adults?.map(adult => (
        <AdultCard key={adult.id} adult={adult} title={formatPhone(adult.phone)}>
          <RemoveAdultButton
            adultId={adult.id}
            intent="revoke"
            subject={formatPhone(adult.phone)}
          />
        </AdultCard>
      ))}
    </Page>
  );
}

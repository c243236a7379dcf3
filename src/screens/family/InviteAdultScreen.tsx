import { Controller } from 'react-hook-form';
import { parsePhone } from '../../../domain/auth/phone';
import { ADULT_ACCESS_LEVELS, type AdultAccess } from '../../../domain/family/familyAdult';
import { AccessDescription } from '../../components/family/AdultCard';
import {
  Card,
  ChoiceRow,
  DiscardGuard,
  FormField,
  ListGroup,
  Page,
  SubmitButton,
} from '../../components/ui';
import { useLocalization } from '../../hooks/useLocalization';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';

export function InviteAdultScreen() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const { control, submission, hasUnsavedChanges } = useScreenForm<{
    phone: string;
    access: AdultAccess;
  }>({ phone: '', access: 'coparent' }, values => backend.callFunction('inviteAdult', values));

  return (
    <Page
      title={t('adults.invite')}
      footer={<SubmitButton label={t('adults.send')} action={submission} />}
    >
      <Card>
        <FormField
          control={control}
          name="phone"
          validate={text => (parsePhone(text) ? undefined : t('refusal.invalid_phone'))}
          label={t('auth.phone')}
          icon="phone-outline"
          hint={t('adults.phoneHint')}
          placeholder="+998 90 123 45 67"
          keyboardType="phone-pad"
        />
      </Card>
      <Controller
        control={control}
        name="access"
        render={({ field }) => (
          <ListGroup title={t('adults.whatTheyCanDo')}>
            {ADULT_ACCESS_LEVELS.map(access => (
              <ChoiceRow
                key={access}
                role="radio"
                label={`${t(`adults.access.${access}`)}. ${t(`adults.accessHints.${access}`)}`}
                isSelected={access === field.value}
                onPress={() => field.onChange(access)}
              >
                <AccessDescription access={access} />
              </ChoiceRow>
            ))}
          </ListGroup>
        )}
      />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}

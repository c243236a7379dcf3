import { formatPhone } from '../../../domain/auth/phone';
import { normalizeName, validateEmail, validateName } from '../../../domain/family/validation';
import { Card, DiscardGuard, Fact, FormField, Page, SubmitButton } from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useFieldErrorText } from '../../hooks/family/useFieldErrorText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../store/selectors/family';

export function ContactDetailsScreen() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const profile = useAppSelector(selectProfile);
  const getErrorText = useFieldErrorText();
  const { control, submission, hasUnsavedChanges } = useScreenForm(
    { name: profile?.name ?? '', email: profile?.email ?? '' },
    ({ name, email }) =>
      backend.saveProfile(uid, { name: normalizeName(name), email: email.trim() || null }),
  );

  return (
    <Page
      title={t('family.contactDetails')}
      footer={<SubmitButton label={t('common.save')} action={submission} />}
    >
      <Card gap="lg">
        <FormField
          control={control}
          name="name"
          validate={text => getErrorText(validateName(text))}
          label={t('family.yourName')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="email"
          validate={text => getErrorText(validateEmail(text))}
          label={t('family.email')}
          icon="email-outline"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {profile && (
          <Fact
            icon="phone-outline"
            text={t('family.signInNumber', { phone: formatPhone(profile.phone) })}
          />
        )}
      </Card>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}

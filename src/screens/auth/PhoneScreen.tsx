import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { parsePhone } from '../../../domain/auth/phone';
import { Refusal } from '../../../domain/refusal';
import { Scene } from '../../assets/scenes/Scene';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import {
  Card,
  Column,
  Field,
  Page,
  SubmitButton,
  Text,
} from '../../components/ui';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useAction } from '../../hooks/useAction';
import { useFailureText } from '../../hooks/useFailureText';
import { useLocalization } from '../../hooks/useLocalization';
import { colors } from '../../theme';

export function PhoneScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const [typedPhone, setTypedPhone] = useState('');

  const sending = useAction(async () => {
    const phone = parsePhone(typedPhone);
    if (!phone) throw new Refusal('invalid_phone');
    navigation.navigate('Code', {
      phone,
      resendAfterSeconds: await requestCode(phone),
    });
  });
  const error = useFailureText(sending.failure);

  return (
    <Page
      footer={
        <SubmitButton
          label={t('auth.getCode')}
          action={{ ...sending, failure: null }}
        />
      }
    >
      <LanguageSwitch />
      <Scene name="welcome" height={150} />
      <Column gap="xs">
        <Text role="heading" preset="pageTitle" color={colors.brand} isCentered>
          Doira
        </Text>
        <Text isMuted isCentered>
          {t('auth.tagline')}
        </Text>
      </Column>
      <Card>
        <Field
          label={t('auth.phone')}
          icon="phone-outline"
          hint={t('auth.phoneHint')}
          error={error}
          placeholder="+998 90 123 45 67"
          keyboardType="phone-pad"
          autoComplete="tel"
          value={typedPhone}
          onChangeText={text => {
            setTypedPhone(text);
            sending.clearFailure();
          }}
          onSubmitEditing={() => sending.run()}
        />
      </Card>
    </Page>
  );
}

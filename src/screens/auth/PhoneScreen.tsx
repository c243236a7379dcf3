import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { parsePhone } from '../../../domain/auth/phone';
import { Refusal } from '../../../domain/refusal';
import { Scene } from '../../assets/scenes/Scene';
import { ConsentSheet } from '../../components/auth/ConsentSheet';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { Card, Column, Field, Page, SubmitButton, Text } from '../../components/ui';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useAction } from '../../hooks/useAction';
import { useFailureText } from '../../hooks/useFailureText';
import { useLocalization } from '../../hooks/useLocalization';
import { colors } from '../../theme';

const SCENE_HEIGHT_RATIO = 0.19;

export function PhoneScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const requestCode = useRequestCode();
  const [typedPhone, setTypedPhone] = useState('');
  const [consent, setConsent] = useState<'missing' | 'asking' | 'given'>('missing');
  const phone = parsePhone(typedPhone);

  const sending = useAction(async () => {
    if (!phone) throw new Refusal('invalid_phone');
    navigation.navigate('Code', { phone, resendAfterSeconds: await requestCode(phone) });
  });
  const error = useFailureText(sending.failure);

  // The number is personal data, so consent comes before it leaves the phone.
  function submitPhone() {
    if (!phone || consent === 'given') return sending.run();
    Keyboard.dismiss();
    setConsent('asking');
  }

  function giveConsent() {
    setConsent('given');
    sending.run();
  }

  return (
    <Page
      footer={
        <SubmitButton
          label={t('auth.getCode')}
          action={{ run: submitPhone, isRunning: sending.isRunning, failure: null }}
        />
      }
    >
      <LanguageSwitch />
      <Scene name="welcome" height={height * SCENE_HEIGHT_RATIO} />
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
          onSubmitEditing={submitPhone}
        />
      </Card>
      {consent === 'asking' && (
        <ConsentSheet onAgree={giveConsent} onClose={() => setConsent('missing')} />
      )}
    </Page>
  );
}

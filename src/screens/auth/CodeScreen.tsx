import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatPhone } from '../../../domain/auth/phone';
import { CODE_LENGTH, extractCode } from '../../../domain/auth/signInCode';
import { Card, Field, Page, SubmitButton, Text } from '../../components/ui';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useAction } from '../../hooks/useAction';
import { useFailureText } from '../../hooks/useFailureText';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { LIMITED_FONT_SCALE } from '../../theme';

export function CodeScreen({ route }: Pick<ScreenProps<'Code'>, 'route'>) {
  const { phone, resendAfterSeconds } = route.params;
  const { t, formatDuration } = useLocalization();
  const { backend } = useServices();
  const requestCode = useRequestCode();
  const { secondsLeft, restartCountdown } = useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');

  const signIn = useAction(async (completeCode: string) => {
    const { token } = await backend.callFunction('verifyCode', { phone, code: completeCode });
    await backend.signInWithToken(token);
  });
  const resending = useAction(async () => {
    restartCountdown(await requestCode(phone));
    changeCode('');
  });
  const error = useFailureText(signIn.failure);

  function changeCode(text: string) {
    const nextCode = extractCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    signIn.clearFailure();
    if (nextCode.length === CODE_LENGTH) signIn.run(nextCode);
  }

  const footer = (
    <SubmitButton
      label={t('auth.signIn')}
      isDisabled={code.length < CODE_LENGTH}
      action={{ run: () => signIn.run(code), isRunning: signIn.isRunning, failure: null }}
    />
  );
  return (
    <Page title={t('auth.codeTitle')} footer={footer}>
      <Card gap="lg">
        <Text>{t('auth.codeSentTo', { phone: formatPhone(phone) })}</Text>
        <Field
          label={t('auth.code')}
          icon="message-text-outline"
          error={error}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          value={code}
          onChangeText={changeCode}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.code}
        />
      </Card>
      <SubmitButton
        variant="plain"
        isCompact
        label={
          secondsLeft > 0
            ? t('auth.resendIn', { duration: formatDuration(secondsLeft) })
            : t('auth.resend')
        }
        isDisabled={secondsLeft > 0}
        action={resending}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, fontWeight: '700', letterSpacing: 8 } });

import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { Field } from '../ui';

/** Receives a keyboard-type scanner. It is uncontrolled, because a controlled field drops keys at a scanner's speed. */
export function ScannerField({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useLocalization();
  const input = useRef<TextInput>(null);
  return (
    <Field
      ref={input}
      label={t('staff.passCode')}
      icon="barcode-scan"
      hint={t('staff.scannerHint')}
      autoFocus
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text.trim() !== '') onScan(text);
      }}
    />
  );
}

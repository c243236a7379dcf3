import type { Action } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { Button, type ButtonProps } from './Button';
import { FailureMessage } from './FailureMessage';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  action: Pick<Action, 'run' | 'isRunning' | 'failure'>;
}

/** The button for anything that needs the server. It shows progress and failure, and is disabled offline. */
export function SubmitButton({ action, isDisabled, ...props }: Props) {
  const { t } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Column gap="sm">
      <FailureMessage failure={action.failure} />
      <Button
        {...props}
        onPress={action.run}
        isBusy={action.isRunning}
        isDisabled={isDisabled || isOffline}
      />
      {isOffline && (
        <Text preset="caption" isMuted isCentered>
          {t('common.needsConnection')}
        </Text>
      )}
    </Column>
  );
}

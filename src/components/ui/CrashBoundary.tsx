import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { useLocalization } from '../../hooks/useLocalization';
import { clearUserData } from '../../store/defineSlice';
import { gradients } from '../../theme';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';
import { Gradient } from './Gradient';
import { Column } from './Layout';

// Avoids Page, which reads saved state, and that state may be what failed.
function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocalization();
  const dispatch = useDispatch();

  // Never automatic: offline, it would take away a pass that a second try might still show.
  function reloadData() {
    dispatch(clearUserData());
    resetErrorBoundary();
  }

  return (
    <Column isFlexible>
      <Gradient spec={gradients.backdrop} />
      <EmptyMessage
        icon="emoticon-sad-outline"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        <Button variant="plain" label={t('common.reloadData')} onPress={reloadData} />
      </EmptyMessage>
    </Column>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}

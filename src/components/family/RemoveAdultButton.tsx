import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog } from '../ui';

interface Props {
  adultId: string;
  /** Selects the wording; the server does the same for all three. */
  intent: 'revoke' | 'decline' | 'leave';
  /** The name or number of the other party. */
  subject: string;
}

export function RemoveAdultButton({ adultId, intent, subject }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(() => backend.callFunction('removeAdult', { adultId }));
  const label = t(`adults.${intent}.action`);

  return (
    <>
      <Button
        variant="danger"
        isCompact
        label={label}
        spokenLabel={`${label}, ${subject}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`adults.${intent}.title`, { name: subject })}
          message={t(`adults.${intent}.message`)}
          confirmLabel={label}
          onConfirm={removal}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

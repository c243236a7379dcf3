import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button, FailureMessage } from '../ui';
import type { ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'label' | 'spokenLabel' | 'icon'> {
  url: string;
}

/** Opens `url` outside the app. It needs no connection to the server. */
export function LinkButton({ url, ...props }: Props) {
  const { device } = useServices();
  const opening = useAction(() => device.openUrl(url));
  return (
    <>
      <FailureMessage failure={opening.failure} />
      <Button {...props} variant="secondary" isCompact onPress={opening.run} />
    </>
  );
}

import { formatPhone } from '../../../domain/auth/phone';
import type { CenterInfo } from '../../../domain/center/centerInfo';
import { formatWebUrl } from '../../../domain/webUrl';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Column, FailureMessage, ListRow, Text } from '../ui';
import { SceneCard } from './SceneCard';

export function ContactsCard({ info }: { info: CenterInfo }) {
  const { t } = useLocalization();
  const opening = useAction(useServices().device.openUrl);
  return (
    <SceneCard sceneHeight={108}>
      <Column gap="none">
        <Text role="heading" preset="section">
          {info.name}
        </Text>
        <ListRow
          icon="phone-outline"
          title={formatPhone(info.phone)}
          subtitle={t('center.callUs')}
          onPress={() => opening.run(`tel:${info.phone}`)}
        />
        {info.website !== '' && (
          <ListRow
            icon="web"
            title={formatWebUrl(info.website)}
            subtitle={t('center.openWebsite')}
            onPress={() => opening.run(info.website)}
          />
        )}
      </Column>
      <FailureMessage failure={opening.failure} />
    </SceneCard>
  );
}

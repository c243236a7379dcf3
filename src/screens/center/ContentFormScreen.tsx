import { getContentBody } from '../../../domain/center/content';
import { ContentForm } from '../../components/center/ContentForm';
import { LoadingPage } from '../../components/center/LoadingPage';
import { useContents } from '../../hooks/center/useContents';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function ContentFormScreen({ route }: ScreenProps<'ContentForm'>) {
  const ageLevelId = route.params?.ageLevelId;
  const { t } = useLocalization();
  const contents = useContents();
  const level = useAppSelector(state =>
    state.schedule.ageLevels?.find(({ id }) => id === ageLevelId),
  );
  const title = ageLevelId
    ? t('family.ageLevel', { label: level?.label ?? '' })
    : t('center.philosophy');
  if (!contents) return <LoadingPage title={title} />;
  return (
    <ContentForm
      title={title}
      ageLevelId={ageLevelId}
      body={getContentBody(contents, ageLevelId)}
    />
  );
}

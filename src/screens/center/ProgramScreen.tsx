import { getProgram } from '../../../domain/center/content';
import { EditButton } from '../../components/center/EditButton';
import { LoadingPage } from '../../components/center/LoadingPage';
import { ProgramIntroCard } from '../../components/center/ProgramIntroCard';
import { ProgramVideos } from '../../components/center/ProgramVideos';
import { Button, Page } from '../../components/ui';
import { usePrograms } from '../../hooks/center/usePrograms';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectAppView } from '../../store/selectors/role';

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>) {
  const { programId } = route.params;
  const { t } = useLocalization();
  const programs = usePrograms();
  const hasSchedule = useAppSelector(selectAppView) === 'parent';
  const title = t(`schedule.programs.${programId}`);
  if (!programs) return <LoadingPage title={title} />;

  const program = getProgram(programs, programId);
  const openForm = () => navigation.navigate('ProgramForm', { programId });
  const openSchedule = () =>
    navigation.navigate('ScheduleTab', { screen: 'Schedule', params: { programId }, pop: true });

  return (
    <Page
      title={title}
      headerActions={<EditButton onPress={openForm} />}
      footer={
        hasSchedule && (
          <Button
            icon="calendar-month-outline"
            label={t('center.seeClasses')}
            onPress={openSchedule}
          />
        )
      }
    >
      <ProgramIntroCard program={program} />
      <ProgramVideos program={program} />
    </Page>
  );
}

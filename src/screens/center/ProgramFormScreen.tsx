import { getProgram } from '../../../domain/center/content';
import { LoadingPage } from '../../components/center/LoadingPage';
import { ProgramForm } from '../../components/center/ProgramForm';
import { usePrograms } from '../../hooks/center/usePrograms';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function ProgramFormScreen({ route }: ScreenProps<'ProgramForm'>) {
  const { programId } = route.params;
  const { t } = useLocalization();
  const programs = usePrograms();
  if (!programs) return <LoadingPage title={t(`schedule.programs.${programId}`)} />;
  return <ProgramForm program={getProgram(programs, programId)} />;
}

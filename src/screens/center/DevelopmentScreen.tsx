import { getContentBody, getProgram } from '../../../domain/center/content';
import { pickText } from '../../../domain/center/localizedText';
import { PROGRAM_KINDS } from '../../../domain/schedule/session';
import { AgeLevelList } from '../../components/center/AgeLevelList';
import { EditButton } from '../../components/center/EditButton';
import { LoadingPage } from '../../components/center/LoadingPage';
import { ProgramLinkCard } from '../../components/center/ProgramLinkCard';
import { SceneCard } from '../../components/center/SceneCard';
import { Page, Section, Text } from '../../components/ui';
import { useContents } from '../../hooks/center/useContents';
import { usePrograms } from '../../hooks/center/usePrograms';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function DevelopmentScreen({ navigation }: ScreenProps<'Development'>) {
  const { t, language } = useLocalization();
  const contents = useContents();
  const programs = usePrograms();
  const ageLevels = useAppSelector(state => state.schedule.ageLevels);
  const title = t('more.development');
  if (!contents || !programs || !ageLevels) return <LoadingPage title={title} />;

  const philosophy = pickText(getContentBody(contents), language);
  return (
    <Page
      title={title}
      headerActions={<EditButton onPress={() => navigation.navigate('ContentMenu')} />}
    >
      <SceneCard>
        <Section title={t('center.philosophy')}>
          <Text isMuted>{philosophy || t('center.noPhilosophy')}</Text>
        </Section>
      </SceneCard>
      <Section title={t('center.programs')}>
        {PROGRAM_KINDS.map(kind => (
          <ProgramLinkCard key={kind} program={getProgram(programs, kind)} />
        ))}
      </Section>
      <Section title={t('center.ageLevels')}>
        <AgeLevelList ageLevels={ageLevels} contents={contents} />
      </Section>
    </Page>
  );
}

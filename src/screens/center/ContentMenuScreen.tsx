import { getContentBody, getProgram } from '../../../domain/center/content';
import {
  EMPTY_TEXT,
  findMissingLanguages,
  hasAnyLanguage,
  type LocalizedText,
} from '../../../domain/center/localizedText';
import { LANGUAGE_NAMES } from '../../../domain/language';
import { PROGRAM_KINDS } from '../../../domain/schedule/session';
import { LoadingPage } from '../../components/center/LoadingPage';
import { PROGRAM_ICONS } from '../../components/schedule/programIcons';
import { ListGroup, ListRow, Page } from '../../components/ui';
import { useCenterInfo } from '../../hooks/center/useCenterInfo';
import { useContents } from '../../hooks/center/useContents';
import { usePrograms } from '../../hooks/center/usePrograms';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function ContentMenuScreen({ navigation }: ScreenProps<'ContentMenu'>) {
  const { t } = useLocalization();
  const info = useCenterInfo();
  const contents = useContents();
  const programs = usePrograms();
  const ageLevels = useAppSelector(state => state.schedule.ageLevels) ?? [];
  const title = t('staff.content');
  if (!contents || !programs || info === undefined) return <LoadingPage title={title} />;

  function describeLanguages(text: LocalizedText): string {
    if (!hasAnyLanguage(text)) return t('center.notWritten');
    const names = findMissingLanguages(text).map(language => LANGUAGE_NAMES[language]);
    return names.length > 0
      ? t('center.missingLanguages', { names: names.join(', ') })
      : t('center.allLanguages');
  }

  return (
    <Page title={title}>
      <ListGroup title={t('more.center')}>
        <ListRow
          icon="map-marker-outline"
          title={t('center.contacts')}
          subtitle={describeLanguages(info?.addressText ?? EMPTY_TEXT)}
          onPress={() => navigation.navigate('CenterInfoForm')}
        />
        <ListRow
          icon="heart-outline"
          title={t('center.philosophy')}
          subtitle={describeLanguages(getContentBody(contents))}
          onPress={() => navigation.navigate('ContentForm')}
        />
      </ListGroup>
      <ListGroup title={t('center.programs')}>
        {PROGRAM_KINDS.map(programId => (
          <ListRow
            key={programId}
            icon={PROGRAM_ICONS[programId]}
            title={t(`schedule.programs.${programId}`)}
            subtitle={describeLanguages(getProgram(programs, programId).body)}
            onPress={() => navigation.navigate('ProgramForm', { programId })}
          />
        ))}
      </ListGroup>
      {ageLevels.length > 0 && (
        <ListGroup title={t('center.ageLevels')}>
          {ageLevels.map(({ id: ageLevelId, label }) => (
            <ListRow
              key={ageLevelId}
              icon="sprout-outline"
              title={t('family.ageLevel', { label })}
              subtitle={describeLanguages(getContentBody(contents, ageLevelId))}
              onPress={() => navigation.navigate('ContentForm', { ageLevelId })}
            />
          ))}
        </ListGroup>
      )}
    </Page>
  );
}

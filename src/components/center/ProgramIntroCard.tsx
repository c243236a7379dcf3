import type { Program } from '../../../domain/center/content';
import { pickText } from '../../../domain/center/localizedText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { programColors } from '../../theme';
import { Badge, Row, Text } from '../ui';
import { SceneCard } from './SceneCard';

export function ProgramIntroCard({ program }: { program: Program }) {
  const { t, language, formatAgeRange } = useLocalization();
  const allLevels = useAppSelector(state => state.schedule.ageLevels) ?? [];
  const levels = allLevels.filter(({ id }) => program.ageLevels.includes(id));
  const headline = pickText(program.title, language);
  const body = pickText(program.body, language);

  return (
    <SceneCard programId={program.kind}>
      {headline !== '' && (
        <Text role="heading" preset="section">
          {headline}
        </Text>
      )}
      {levels.length > 0 && (
        <Row gap="xs" isWrapping>
          {levels.map(level => (
            <Badge
              key={level.id}
              label={formatAgeRange(level)}
              colorSet={programColors[program.kind]}
            />
          ))}
        </Row>
      )}
      <Text isMuted>{body || t('center.noProgramText')}</Text>
    </SceneCard>
  );
}

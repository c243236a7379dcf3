import { xor } from 'es-toolkit';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { Card, Chip, Row, Section } from '../ui';

interface Props {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function AgeLevelChooser({ selectedIds, onChange }: Props) {
  const { t } = useLocalization();
  const ageLevels = useAppSelector(state => state.schedule.ageLevels);
  if (!ageLevels?.length) return null;
  return (
    <Section title={t('center.ageLevels')}>
      <Card>
        <Row gap="xs" isWrapping>
          {ageLevels.map(({ id, label }) => (
            <Chip
              key={id}
              label={t('family.ageLevel', { label })}
              isSelected={selectedIds.includes(id)}
              onPress={() => onChange(xor(selectedIds, [id]))}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

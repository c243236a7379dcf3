import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { Program } from '../../../domain/center/content';
import { pickText } from '../../../domain/center/localizedText';
import { useLocalization } from '../../hooks/useLocalization';
import { programColors } from '../../theme';
import { Column, IconDisc, Row, Text, Touchable } from '../ui';
import { SceneCard } from './SceneCard';

export function ProgramLinkCard({ program }: { program: Program }) {
  const { t, language } = useLocalization();
  const navigation = useNavigation();
  const programId = program.kind;
  const colorSet = programColors[programId];
  const name = t(`schedule.programs.${programId}`);
  const headline = pickText(program.title, language);

  return (
    <Touchable
      label={compact([name, headline]).join(', ')}
      onPress={() => navigation.navigate('Program', { programId })}
    >
      <SceneCard programId={programId} sceneHeight={96}>
        <Row>
          <Column gap="none" isFlexible>
            <Text preset="barTitle" color={colorSet.ink}>
              {name}
            </Text>
            {headline !== '' && (
              <Text preset="detail" isMuted>
                {headline}
              </Text>
            )}
          </Column>
          <IconDisc name="arrow-right" size={36} colorSet={colorSet} />
        </Row>
      </SceneCard>
    </Touchable>
  );
}

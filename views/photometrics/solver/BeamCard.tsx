import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {Solution} from '../../../domain/photometrics/solver';
import {spacing} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {describeBasis} from '../describeBasis';
import {messages} from '../messages';
import {useUnits} from '../useUnits';
import {BeamDiagram} from './BeamDiagram';
import {BeamSizes} from './BeamSizes';

export function BeamCard({solution}: {solution: Solution | null}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {height, onLayout} = useLayoutSize();

  if (!solution) {
    // The card keeps its height while a field is retyped, so that the field does not move.
    return (
      <Card style={[styles.card, {minHeight: height}]}>
        <Text color="textMuted" style={styles.centered}>
          {formatMessage(messages.correctField)}
        </Text>
      </Card>
    );
  }
  const {isReliable, text} = describeBasis(
    solution.output,
    solution.distanceMeters,
    units,
  );
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <BeamDiagram solution={solution} />
      <BeamSizes solution={solution} />
      <Text
        role={isReliable ? undefined : 'alert'}
        variant="caption"
        color={isReliable ? 'textMuted' : 'warning'}
        style={styles.centered}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'center', gap: spacing.sm},
  centered: {textAlign: 'center'},
});

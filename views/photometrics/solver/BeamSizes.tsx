import sortBy from 'lodash-es/sortBy';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {
  getPoolLength,
  type Solution,
} from '../../../domain/photometrics/solver';
import {spacing} from '../../../helpers/tokens';
import {formatAngles, listBeamWidths} from '../figureText';
import {messages} from '../messages';
import {useUnits} from '../useUnits';

export function BeamSizes({
  solution: {output, distanceMeters, incidenceDeg},
}: {
  solution: Solution;
}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const widths = listBeamWidths(output);
  const widest = widths.at(-1);
  if (output.isPeakOffAxis || !widest) {
    return (
      <Text variant="caption" style={styles.centered}>
        {formatMessage(
          output.isPeakOffAxis ? messages.offAxis : messages.noAngles,
        )}
      </Text>
    );
  }

  const sizes = widths.map(({kind, anglesDeg}) => ({
    label: formatMessage(messages[`${kind}Label`], {
      angle: formatAngles(anglesDeg),
    }),
    text: units.formatDiameters(anglesDeg, distanceMeters),
  }));
  if (incidenceDeg > 0) {
    sizes.push({
      label: formatMessage(messages.poolLength),
      // An oval beam's pool depends on how the lamp is turned.
      text: sortBy(widest.anglesDeg)
        .map(angleDeg =>
          units.formatDistance(
            getPoolLength(angleDeg, distanceMeters, incidenceDeg),
          ),
        )
        .join(' – '),
    });
  }
  return (
    <View style={styles.row}>
      {sizes.map(({label, text}) => (
        <View key={label} accessible>
          <Text variant="rowTitle" style={styles.centered}>
            {text}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.centered}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
  centered: {textAlign: 'center'},
});

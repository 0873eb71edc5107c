import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {
  describeFault,
  describeTypeAndMode,
} from '../../../components/patch/patchText';
import {Text} from '../../../components/Text';
import type {RigFixture} from '../../../domain/console/Rig';
import {
  formatAddresses,
  getFixtureTitle,
} from '../../../domain/patch/PatchFixture';
import {spacing} from '../../../helpers/tokens';
import {messages} from '../messages';
import {CHECK_TONES} from './CheckTotals';

export function CheckedFixtureCard({
  fixture,
  isOutputOn,
}: {
  fixture: RigFixture;
  isOutputOn: boolean;
}) {
  const {formatMessage} = useIntl();
  const {positionName, unitNumber, circuit, fixtureCheckStatus} = fixture.entry;
  const location = [
    positionName,
    unitNumber && formatMessage(messages.unit, {unit: unitNumber}),
    circuit && formatMessage(messages.circuit, {circuit}),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Text variant="title" numberOfLines={2} style={styles.text}>
          {getFixtureTitle(fixture)}
        </Text>
        <Text
          variant="readout"
          color="accent"
          maxFontSizeMultiplier={1}
          style={styles.text}>
          {formatAddresses(fixture.entry)}
        </Text>
        {location.length > 0 && (
          <Text variant="rowTitle" style={styles.text}>
            {location.join(' · ')}
          </Text>
        )}
        <Text
          variant="caption"
          color="textMuted"
          style={[styles.text, styles.type]}>
          {describeTypeAndMode(fixture)}
        </Text>
        <Badge
          label={
            describeFault(fixture) ||
            formatMessage(messages[fixtureCheckStatus])
          }
          tone={CHECK_TONES[fixtureCheckStatus]}
        />
        {!isOutputOn && (
          <Text variant="caption" color="warning" style={styles.text}>
            {formatMessage(messages.checkNeedsOutput)}
          </Text>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: {textAlign: 'center'},
  type: {marginBottom: spacing.xs},
});

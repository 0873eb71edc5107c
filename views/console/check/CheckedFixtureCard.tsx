import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {MAX_CAPTION_SCALE} from '../../../components/output/textScale';
import {
  describeFault,
  describeTypeAndMode,
} from '../../../components/patch/patchText';
import {Text, type TextProps} from '../../../components/Text';
import type {RigFixture} from '../../../domain/console/Rig';
import {
  formatAddresses,
  getFixtureTitle,
} from '../../../domain/patch/PatchFixture';
import {spacing} from '../../../helpers/tokens';
import {FillingScrollView} from '../controls/FillingScrollView';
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
      <FillingScrollView contentStyle={styles.content}>
        <CardText variant="title" numberOfLines={2}>
          {getFixtureTitle(fixture)}
        </CardText>
        <CardText variant="readout" color="accent" maxFontSizeMultiplier={1}>
          {formatAddresses(fixture.entry)}
        </CardText>
        {location.length > 0 && (
          <CardText variant="rowTitle">{location.join(' · ')}</CardText>
        )}
        <CardText variant="caption" color="textMuted" style={styles.type}>
          {describeTypeAndMode(fixture)}
        </CardText>
        <Badge
          label={
            describeFault(fixture) ||
            formatMessage(messages[fixtureCheckStatus])
          }
          tone={CHECK_TONES[fixtureCheckStatus]}
        />
        {!isOutputOn && (
          <CardText variant="caption" color="warning">
            {formatMessage(messages.checkNeedsOutput)}
          </CardText>
        )}
      </FillingScrollView>
    </Card>
  );
}

function CardText({style, ...props}: TextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingVertical: spacing.xs},
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: {textAlign: 'center'},
  type: {marginBottom: spacing.xs},
});

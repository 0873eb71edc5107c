import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {DipSwitchBlock} from '../../components/dip/DipSwitchBlock';
import {patchMessages} from '../../components/patch/messages';
import {describeMode} from '../../components/patch/patchText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {listOnSwitches} from '../../domain/dip/dipSwitches';
import {getFixtureTypeTitle} from '../../domain/fixtures/FixtureType';
import {formatAddress, getAbsoluteAddress} from '../../domain/patch/address';
import {type PatchFixture} from '../../domain/patch/PatchFixture';
import type {BreakAddress} from '../../domain/patch/records';
import {formatSlotRange, listSpans} from '../../domain/patch/slotSpans';
import {useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';

/** A longer address takes the smaller size, so that it fits a 360 pt phone. */
const MAX_LARGE_ADDRESS_LENGTH = 6;
const TABLET_ADDRESS_MIN_WINDOW_WIDTH = 1000;

/** What someone on a ladder needs: where the fixture hangs, and its mode, address and switches. */
export function AddressCard({fixture}: {fixture: PatchFixture}) {
  const {formatMessage} = useIntl();
  const {entry, fixtureType, typeIssue} = fixture;
  const {positionName, unitNumber} = entry;
  const location = [
    positionName,
    unitNumber && formatMessage(messages.unit, {unitNumber}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card style={styles.card}>
      <View accessible>
        {location !== '' && (
          <Text variant="rowTitle" style={styles.centered}>
            {location}
          </Text>
        )}
        <Text color="textMuted" style={styles.centered}>
          {fixtureType
            ? getFixtureTypeTitle(fixtureType)
            : entry.missingTypeName}
        </Text>
        <Text
          variant="title"
          color={typeIssue ? 'warning' : 'text'}
          style={styles.centered}>
          {describeMode(fixture)}
        </Text>
      </View>
      {entry.addresses.map(start => (
        <BreakReadout key={start.dmxBreak} fixture={fixture} start={start} />
      ))}
      {entry.addresses.length === 0 && (
        <Text
          variant="readout"
          color="textMuted"
          allowFontScaling={false}
          style={styles.centered}>
          {formatMessage(patchMessages.unpatched)}
        </Text>
      )}
    </Card>
  );
}

function BreakReadout({
  fixture,
  start,
}: {
  fixture: PatchFixture;
  start: BreakAddress;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {dmxBreak, universe, address} = start;
  const span = listSpans(fixture).find(other => other.dmxBreak === dmxBreak);
  const footprint = span?.footprint ?? undefined;
  const largeStyle =
    useWindowDimensions().width >= TABLET_ADDRESS_MIN_WINDOW_WIDTH
      ? styles.tabletAddress
      : styles.largeAddress;
  const addressText = formatAddress(start);
  const captions = [
    fixture.entry.addresses.length > 1 &&
      formatMessage(messages.dmxBreak, {dmxBreak}),
    span &&
      footprint &&
      formatMessage(messages.slots, {
        count: footprint,
        slots: formatSlotRange(span),
      }),
    formatMessage(messages.absolute, {absolute: getAbsoluteAddress(start)}),
  ];
  return (
    <>
      <View>
        <Text
          variant="readout"
          color="accent"
          aria-label={formatMessage(messages.addressLabel, {universe, address})}
          allowFontScaling={false}
          style={[
            styles.centered,
            addressText.length <= MAX_LARGE_ADDRESS_LENGTH && largeStyle,
          ]}>
          {addressText}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.centered}>
          {captions.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Touchable
        onPress={() => openScreen('Dip', {address, footprint})}
        style={styles.switches}>
        <View style={styles.switchBlock}>
          <DipSwitchBlock value={address} />
        </View>
        <Text variant="rowTitle" style={styles.centered}>
          {formatMessage(messages.onSwitches, {
            numbers: listOnSwitches(address).join(', '),
          })}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg},
  centered: {textAlign: 'center'},
  largeAddress: {fontSize: 80},
  tabletAddress: {fontSize: 128},
  switches: {gap: spacing.sm},
  switchBlock: {flexDirection: 'row', justifyContent: 'center'},
});

import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import CloseCircleOutlined from '@ant-design/icons-svg/es/asn/CloseCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatAddress} from '../../domain/patch/address';
import {isInScope} from '../../domain/patch/filterFixtures';
import type {Patch} from '../../domain/patch/Patch';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import {spacing} from '../../helpers/tokens';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {patchMessages} from './messages';
import {
  describeFault,
  describeTypeAndMode,
  describeWarnings,
  getDisplayLabel,
} from './patchText';

export interface PatchRowProps {
  fixture: PatchFixture;
  patch: Patch;
}

/** A warning outranks the result of the fixture check. */
export function StatusIcon({fixture, patch}: PatchRowProps) {
  const {formatMessage} = useIntl();
  if (isInScope(patch, fixture, 'warnings')) {
    return <Icon icon={WarningOutlined} size={20} color="warning" />;
  }
  switch (fixture.entry.fixtureCheckStatus) {
    case 'fault':
      return <Icon icon={CloseCircleOutlined} size={18} color="danger" />;
    case 'pass':
      return (
        <View role="img" aria-label={formatMessage(patchMessages.pass)}>
          <Icon icon={CheckCircleOutlined} size={18} color="success" />
        </View>
      );
    case 'unchecked':
      return null;
  }
}

export function AddressText({
  fixture: {entry},
}: Pick<PatchRowProps, 'fixture'>) {
  const {formatMessage} = useIntl();
  return entry.addresses.length > 0 ? (
    <Text variant="rowTitle" style={styles.address}>
      {entry.addresses.map(formatAddress).join('\n')}
    </Text>
  ) : (
    <Text variant="label" color="textMuted" style={styles.address}>
      {formatMessage(patchMessages.unpatched)}
    </Text>
  );
}

/** The fixture's address warnings and its fault, in words. */
export function ProblemTexts({fixture, patch}: PatchRowProps) {
  const warningText = describeWarnings(patch, fixture.entry.id);
  const faultText = describeFault(fixture);
  return (
    <>
      {warningText !== '' && (
        <Text variant="caption" color="warning">
          {warningText}
        </Text>
      )}
      {faultText !== '' && (
        <Text variant="caption" color="danger" numberOfLines={2}>
          {faultText}
        </Text>
      )}
    </>
  );
}

/** The content of one fixture's row. Its parent takes the press and the padding. */
export function PatchRow({fixture, patch}: PatchRowProps) {
  const {entry, typeIssue} = fixture;
  return (
    <View style={styles.row}>
      <Text
        variant="control"
        color="textMuted"
        numberOfLines={1}
        style={styles.number}>
        {entry.fixtureNumber}
      </Text>
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {getDisplayLabel(fixture)}
        </Text>
        {(typeIssue !== null || !patch.warningsByEntryId.has(entry.id)) && (
          <Text variant="caption" color={typeIssue ? 'warning' : 'textMuted'}>
            {describeTypeAndMode(fixture)}
          </Text>
        )}
        <ProblemTexts fixture={fixture} patch={patch} />
      </View>
      <StatusIcon fixture={fixture} patch={patch} />
      <AddressText fixture={fixture} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  number: {minWidth: 36, maxWidth: 80, fontSize: 15},
  texts: {flex: 1, gap: 2},
  address: {textAlign: 'right'},
});

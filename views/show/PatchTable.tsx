import ArrowDownOutlined from '@ant-design/icons-svg/es/asn/ArrowDownOutlined';
import ArrowUpOutlined from '@ant-design/icons-svg/es/asn/ArrowUpOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Separator} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {patchMessages} from '../../components/patch/messages';
import {
  AddressText,
  ProblemTexts,
  StatusIcon,
  type PatchRowProps,
} from '../../components/patch/PatchRow';
import {describeMode} from '../../components/patch/patchText';
import {Text, type TextProps} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getTypeName} from '../../domain/patch/PatchFixture';
import type {SortKey, SortOrder} from '../../domain/patch/sortFixtures';
import {MIN_TOUCH_SIZE, spacing} from '../../helpers/tokens';
import {messages} from './messages';

/** The width that a row's check mark and its gap take. */
const CHECK_MARK_INDENT = 36;

interface PatchTableHeaderProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
  isIndented: boolean;
}

export function PatchTableHeader({
  order,
  onChange,
  isIndented,
}: PatchTableHeaderProps) {
  const {formatMessage} = useIntl();

  function renderHeading(key: SortKey) {
    const column = formatMessage(patchMessages[key]);
    const isSorted = order.key === key;
    return (
      <Touchable
        aria-label={formatMessage(messages.sortByColumn, {column})}
        aria-selected={isSorted}
        onPress={() =>
          onChange({key, isDescending: isSorted && !order.isDescending})
        }
        style={[styles.heading, columnStyles[key]]}>
        <Text variant="label" color={isSorted ? 'text' : 'textMuted'}>
          {key === 'number' ? formatMessage(messages.numberColumn) : column}
        </Text>
        {isSorted && (
          <Icon
            icon={order.isDescending ? ArrowDownOutlined : ArrowUpOutlined}
            size={12}
            color="accent"
          />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View
        style={[styles.cells, styles.header, isIndented && styles.indented]}>
        {renderHeading('number')}
        {renderHeading('label')}
        {renderHeading('type')}
        <Text variant="label" color="textMuted" style={columnStyles.mode}>
          {formatMessage(patchMessages.mode)}
        </Text>
        {renderHeading('position')}
        {renderHeading('circuit')}
        {renderHeading('address')}
      </View>
      <Separator />
    </>
  );
}

function Cell(props: TextProps) {
  return (
    <Text variant="caption" color="textMuted" numberOfLines={3} {...props} />
  );
}

export function PatchTableRow({fixture, patch}: PatchRowProps) {
  const {entry, typeIssue} = fixture;
  return (
    <View style={[styles.cells, styles.fill]}>
      <Cell variant="control" style={columnStyles.number}>
        {entry.fixtureNumber}
      </Cell>
      <View style={columnStyles.label}>
        <Cell variant="rowTitle" color="text">
          {entry.label}
        </Cell>
        <ProblemTexts fixture={fixture} patch={patch} />
      </View>
      <Cell style={columnStyles.type}>{getTypeName(fixture)}</Cell>
      <Cell
        color={typeIssue ? 'warning' : 'textMuted'}
        style={columnStyles.mode}>
        {describeMode(fixture)}
      </Cell>
      <Cell style={columnStyles.position}>
        {[entry.positionName, entry.unitNumber].filter(Boolean).join(' · ')}
      </Cell>
      <Cell style={columnStyles.circuit}>{entry.circuit}</Cell>
      <View style={[styles.cells, columnStyles.address]}>
        <View style={styles.fill}>
          <StatusIcon fixture={fixture} patch={patch} />
        </View>
        <AddressText fixture={fixture} />
      </View>
    </View>
  );
}

const columnStyles = StyleSheet.create({
  number: {width: 52},
  label: {flex: 5},
  type: {flex: 3.5},
  mode: {flex: 4},
  position: {flex: 4},
  circuit: {flex: 2},
  address: {width: 104, justifyContent: 'flex-end'},
});

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  header: {paddingHorizontal: spacing.lg},
  indented: {marginLeft: CHECK_MARK_INDENT},
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

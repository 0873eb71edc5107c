import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import type {Action} from '../../components/sheets/ActionSheet';
import {SwipeRow} from '../../components/SwipeRow';
import {Text} from '../../components/Text';
import {useIsWideLayout} from '../../helpers/theme';
import {messages} from './messages';
import type {DeletionRow} from './useDeletionRows';

interface DeletionListRowProps {
  row: DeletionRow;
  /** A tablet also shows the first as a button. */
  actions: Action[];
  onPress: () => void;
}

export function DeletionListRow({row, actions, onPress}: DeletionListRowProps) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const details = [
    row.context,
    formatMessage(messages.daysLeft, {dayCount: row.daysLeft}),
  ];
  const rowProps = {
    title: row.title,
    leading: <IconTile icon={row.icon} />,
    actions,
    onPress,
  };
  return isWide ? (
    <SwipeRow
      {...rowProps}
      trailing={details.map(text => (
        <Text key={text} color="textMuted" style={styles.cell}>
          {text}
        </Text>
      ))}
      accessory={
        <Button
          variant="plain"
          label={actions[0].label}
          onPress={actions[0].onPress}
        />
      }
    />
  ) : (
    <SwipeRow {...rowProps} subtitle={details.join(' · ')} />
  );
}

const styles = StyleSheet.create({cell: {flex: 0.6}});

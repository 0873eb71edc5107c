import StarFilled from '@ant-design/icons-svg/es/asn/StarFilled';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {CheckMark} from '../../components/forms/CheckMark';
import {Icon} from '../../components/icons/Icon';
import {Row} from '../../components/Row';
import type {Action} from '../../components/sheets/ActionSheet';
import {SwipeRow} from '../../components/SwipeRow';
import {isFileItem, type LibraryEntry} from '../../domain/files/listEntries';
import {EntryIcon} from './EntryIcon';
import {messages} from './messages';

interface EntryRowProps {
  entry: LibraryEntry;
  subtitle: string;
  actions: Action[];
  /** Undefined unless the list is selecting. */
  isSelected?: boolean;
  isPreviewed: boolean;
  onPress: () => void;
}

export function EntryRow({
  entry,
  actions,
  isSelected,
  isPreviewed,
  ...props
}: EntryRowProps) {
  const {formatMessage} = useIntl();
  const rowProps = {
    ...props,
    title: entry.name,
    leading: <EntryIcon entry={entry} />,
  };
  if (isSelected !== undefined) {
    return (
      <Row
        {...rowProps}
        isSelected={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
      />
    );
  }
  return (
    <SwipeRow
      {...rowProps}
      actions={actions}
      titleColor={isPreviewed ? 'accent' : 'text'}
      trailing={
        isFileItem(entry) &&
        entry.favorite && (
          <View role="img" aria-label={formatMessage(messages.favorite)}>
            <Icon icon={StarFilled} size={16} color="accent" />
          </View>
        )
      }
    />
  );
}

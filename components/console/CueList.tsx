import ArrowDownOutlined from '@ant-design/icons-svg/es/asn/ArrowDownOutlined';
import ArrowUpOutlined from '@ant-design/icons-svg/es/asn/ArrowUpOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import OrderedListOutlined from '@ant-design/icons-svg/es/asn/OrderedListOutlined';
import type {FlashListRef} from '@shopify/flash-list';
import compact from 'lodash-es/compact';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {Cue} from '../../domain/console/records';
import {commonMessages} from '../../helpers/messages';
import {saveCue} from '../../store/console/thunks';
import {useAppDispatch} from '../../store/hooks';
import {List} from '../List';
import type {Action} from '../sheets/ActionSheet';
import {useDeleteAction} from '../sheets/useDeleteAction';
import {StateView} from '../states/StateView';
import {SwipeRow} from '../SwipeRow';
import {Text} from '../Text';
import {CueSheet} from './CueSheet';
import {describeLevels} from './lookText';
import {lookMessages} from './messages';

interface CueListProps {
  cues: Cue[];
  /** Highlighted. */
  currentCueId?: string | null;
  /** Scrolled into view. */
  visibleCueId?: string | null;
  /** By default a tap edits the cue. */
  onPress?: (cue: Cue) => void;
  /** Listed before the editing actions. */
  getActions?: (cue: Cue) => Action[];
  renderStatus?: (cue: Cue) => ReactNode;
}

export function CueList({
  cues,
  currentCueId,
  visibleCueId,
  onPress,
  getActions,
  renderStatus,
}: CueListProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const createDeleteAction = useDeleteAction('cues');
  const [editedCue, setEditedCue] = useState<Cue | null>(null);
  const listRef = useRef<FlashListRef<Cue>>(null);
  const findIndex = (cueId?: string | null) =>
    cues.findIndex(({id}) => id === cueId);
  const currentIndex = findIndex(currentCueId);
  const visibleIndex = findIndex(visibleCueId);

  useEffect(() => {
    if (visibleIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: visibleIndex,
        viewPosition: 0.25,
        animated: true,
      });
    }
  }, [visibleIndex]);

  function listActions(cue: Cue, index: number): Action[] {
    return compact([
      ...(getActions?.(cue) ?? []),
      index > 0 && {
        label: formatMessage(lookMessages.moveUp),
        icon: ArrowUpOutlined,
        onPress: () => dispatch(saveCue(cue, index - 1)),
      },
      index < cues.length - 1 && {
        label: formatMessage(lookMessages.moveDown),
        icon: ArrowDownOutlined,
        onPress: () => dispatch(saveCue(cue, index + 1)),
      },
      {
        label: formatMessage(commonMessages.edit),
        icon: EditOutlined,
        onPress: () => setEditedCue(cue),
      },
      createDeleteAction(cue),
    ]);
  }

  if (cues.length === 0) {
    return (
      <StateView
        icon={OrderedListOutlined}
        title={formatMessage(lookMessages.noCuesTitle)}
        message={formatMessage(lookMessages.noCuesMessage)}
      />
    );
  }
  return (
    <>
      <List
        ref={listRef}
        nestedScrollEnabled
        data={cues}
        keyExtractor={cue => cue.id}
        renderItem={({item: cue, index}) => (
          <SwipeRow
            title={cue.name}
            titleColor={index === currentIndex ? 'accent' : undefined}
            subtitle={`${formatMessage(lookMessages.fade, {seconds: cue.fadeSeconds})} · ${describeLevels(cue)}`}
            leading={
              <Text
                variant="rowTitle"
                color={index === currentIndex ? 'accent' : 'textMuted'}
                style={styles.number}>
                {index + 1}
              </Text>
            }
            trailing={renderStatus?.(cue)}
            actions={listActions(cue, index)}
            onPress={() => (onPress ?? setEditedCue)(cue)}
          />
        )}
      />
      {editedCue && (
        <CueSheet
          title={formatMessage(lookMessages.editCue)}
          initialFields={{...editedCue, index: findIndex(editedCue.id)}}
          cueCount={cues.length}
          onSubmit={({index, ...fields}) =>
            dispatch(saveCue({...editedCue, ...fields}, index))
          }
          onClose={() => setEditedCue(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({number: {minWidth: 24}});

import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {plotMessages} from '../../components/plot/messages';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useObservable} from '../../helpers/useObservable';
import {useTopBar, type TopBarAction} from '../../helpers/useTopBar';
import type {Editor} from './Editor';
import {messages} from './messages';

type SheetName = 'layers' | 'export';

export function useEditorTopBar(
  {plot, context, history}: Editor,
  onOpenSheet: (name: SheetName) => void,
): void {
  const {formatMessage} = useIntl();
  const showToast = useShowToast();
  const {canUndo, canRedo} = useObservable(history.status);

  function applyStep(direction: 'undo' | 'redo') {
    if (!history[direction]()) {
      showToast({message: formatMessage(messages.historyCleared)});
    }
  }

  function openSheet(name: SheetName) {
    // A field saves its text when it loses focus.
    Keyboard.dismiss();
    onOpenSheet(name);
  }

  const buttons: TopBarAction[] = [
    {
      icon: 'undo',
      label: formatMessage(commonMessages.undo),
      isDisabled: !canUndo,
      onPress: () => applyStep('undo'),
    },
    {
      icon: 'redo',
      label: formatMessage(messages.redo),
      isDisabled: !canRedo,
      onPress: () => applyStep('redo'),
    },
    {
      icon: 'layers',
      label: formatMessage(messages.layers),
      onPress: () => openSheet('layers'),
    },
    {
      icon: 'export',
      label: formatMessage(commonMessages.export),
      onPress: () => openSheet('export'),
    },
  ];
  useTopBar({
    title: plot.name,
    subtitle:
      context.shows[plot.showId ?? '']?.name ??
      formatMessage(plotMessages[plot.kind]),
    rightButtons: buttons,
  });
}

import ApartmentOutlined from '@ant-design/icons-svg/es/asn/ApartmentOutlined';
import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import TableOutlined from '@ant-design/icons-svg/es/asn/TableOutlined';
import UnorderedListOutlined from '@ant-design/icons-svg/es/asn/UnorderedListOutlined';
import {useIntl} from 'react-intl';
import {networkMessages} from '../../components/network/messages';
import {ActionSheet, type Action} from '../../components/sheets/ActionSheet';
import {FlickerLogSheet} from './FlickerLogSheet';
import {messages} from './messages';
import {SourcesSheet} from './SourcesSheet';
import {UniverseSheet} from './UniverseSheet';
import {useIsFinderRunning} from './useViewerState';
import type {SheetName, ViewerControls} from './ViewerControls';

interface ViewerSheetProps extends ViewerControls {
  onClose: () => void;
}

function MenuSheet({
  viewer,
  mode,
  onChangeMode,
  onOpenSheet,
  onClose,
}: ViewerSheetProps) {
  const {formatMessage} = useIntl();
  const isFinderRunning = useIsFinderRunning(viewer);
  const otherView = mode === 'fixtures' ? 'channelView' : 'fixtureView';
  const actions: Action[] = [
    {
      icon: mode === 'fixtures' ? TableOutlined : BulbOutlined,
      label: formatMessage(messages[otherView]),
      description: formatMessage(messages[`${otherView}Hint`]),
      onPress: () =>
        onChangeMode(mode === 'fixtures' ? 'channels' : 'fixtures'),
    },
    {
      icon: ApartmentOutlined,
      label: formatMessage(messages.sources),
      description: formatMessage(messages.sourcesHint),
      onPress: () => onOpenSheet('sources'),
    },
  ];
  // Another universe would discard the flicker log.
  if (!isFinderRunning) {
    actions.push({
      icon: UnorderedListOutlined,
      label: formatMessage(networkMessages.activeUniverses),
      description: formatMessage(messages.activeUniversesHint),
      onPress: () => onOpenSheet('universes'),
    });
  }
  return (
    <ActionSheet
      title={formatMessage(messages.title)}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function ViewerSheets({
  sheetName,
  ...props
}: ViewerSheetProps & {sheetName: SheetName | null}) {
  const {viewer, onChangeUniverse, onClose} = props;
  switch (sheetName) {
    case 'menu':
      return <MenuSheet {...props} />;
    case 'universes':
      return (
        <UniverseSheet
          target={viewer.target}
          onChoose={onChangeUniverse}
          onClose={onClose}
        />
      );
    case 'sources':
      return <SourcesSheet viewer={viewer} onClose={onClose} />;
    case 'flickerLog':
      return <FlickerLogSheet viewer={viewer} onClose={onClose} />;
    case null:
      return null;
  }
}

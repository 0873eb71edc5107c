import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import SunOutlined from '@ant-design/icons-svg/es/asn/SunOutlined';
import TagsOutlined from '@ant-design/icons-svg/es/asn/TagsOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ActionSheet, type Action} from '../../../components/sheets/ActionSheet';
import {formatShortDate} from '../../../domain/scout/dates';
import type {Scout} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useTopBar, type TopBarAction} from '../../../helpers/useTopBar';
import type {MarkupSession} from '../markup/useMarkupSession';
import {useScoutActions} from '../useScoutActions';
import {messages} from './messages';

interface EditorTopBarProps {
  scout: Scout;
  tabId: string;
  markupSession: MarkupSession;
  /** Called before each button's own action. */
  onAction: () => void;
}

/** Declares the editor's top bar, and renders the sheets that it opens. */
export function EditorTopBar({
  scout,
  tabId,
  markupSession,
  onAction,
}: EditorTopBarProps) {
  const {formatMessage} = useIntl();
  const {openScreen, closeScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const {detailsAction, exportAction, deleteAction, sheets} = useScoutActions(
    scout,
    closeScreen,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const scoutId = scout.id;

  const buttons: TopBarAction[] = [
    {
      icon: 'markup',
      label: formatMessage(messages.markup),
      onPress: guardAction(markupSession.start),
    },
    {icon: 'export', label: exportAction.label, onPress: exportAction.onPress},
    {
      icon: 'more',
      label: formatMessage(commonMessages.more),
      onPress: () => setIsMenuOpen(true),
    },
  ];
  useTopBar(
    markupSession.isActive
      ? {
          title: formatMessage(messages.markup),
          subtitle: formatMessage(messages.markupHint),
          rightButtons: [
            {
              label: formatMessage(commonMessages.done),
              onPress: markupSession.finish,
            },
          ],
          onBack: markupSession.finish,
        }
      : {
          title: scout.title,
          subtitle: [formatShortDate(scout.date), scout.location]
            .filter(Boolean)
            .join(' · '),
          rightButtons: buttons.map(button => ({
            ...button,
            onPress() {
              onAction();
              button.onPress();
            },
          })),
        },
  );

  const menuActions: Action[] = [
    {
      label: formatMessage(messages.sun),
      description: formatMessage(messages.sunDescription),
      icon: SunOutlined,
      onPress: () => openScreen('ScoutSun', {scoutId}),
    },
    {
      label: formatMessage(messages.photometrics),
      description: formatMessage(messages.photometricsDescription),
      icon: BulbOutlined,
      onPress: () => openScreen('Photometrics', {scoutTab: {scoutId, tabId}}),
    },
    {
      label: formatMessage(messages.arrange),
      icon: MenuOutlined,
      onPress: () => openScreen('ScoutArrange', {scoutId, tabId}),
    },
    {
      label: formatMessage(messages.editTabs),
      icon: TagsOutlined,
      onPress: () => openScreen('ScoutTabs', {scoutId}),
    },
    detailsAction,
    deleteAction,
  ];
  return (
    <>
      {isMenuOpen && (
        <ActionSheet
          title={scout.title}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheets}
    </>
  );
}

import BgColorsOutlined from '@ant-design/icons-svg/es/asn/BgColorsOutlined';
import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import DisconnectOutlined from '@ant-design/icons-svg/es/asn/DisconnectOutlined';
import EnvironmentOutlined from '@ant-design/icons-svg/es/asn/EnvironmentOutlined';
import NodeIndexOutlined from '@ant-design/icons-svg/es/asn/NodeIndexOutlined';
import NumberOutlined from '@ant-design/icons-svg/es/asn/NumberOutlined';
import OrderedListOutlined from '@ant-design/icons-svg/es/asn/OrderedListOutlined';
import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import TagOutlined from '@ant-design/icons-svg/es/asn/TagOutlined';
import ThunderboltOutlined from '@ant-design/icons-svg/es/asn/ThunderboltOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import compact from 'lodash-es/compact';
import {useIntl} from 'react-intl';
import {FixturePicker} from '../../components/fixtures/FixturePicker';
import {SelectSheet} from '../../components/forms/SelectField';
import {listModeOptions} from '../../components/patch/patchText';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {ActionSheet, type Action} from '../../components/sheets/ActionSheet';
import type {FixtureMode, FixtureType} from '../../domain/fixtures/FixtureType';
import {applyMode} from '../../domain/patch/addressing';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../domain/patch/records';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {BulkFieldSheet, type BulkField} from './BulkFieldSheet';
import {messages} from './messages';

const FIELD_ACTIONS = [
  {field: 'fixtureNumber', icon: NumberOutlined},
  {field: 'label', icon: TagOutlined},
  {field: 'positionName', icon: EnvironmentOutlined},
  {field: 'unitNumber', icon: OrderedListOutlined},
  {field: 'circuit', icon: ThunderboltOutlined},
  {field: 'color', icon: BgColorsOutlined},
] as const;

export type BulkEditStep = 'menu' | 'mode' | 'type' | BulkField;

interface BulkEditSheetProps {
  /** In the order of the list. Not empty. */
  fixtures: readonly PatchFixture[];
  step: BulkEditStep;
  /** Null closes the sheet. */
  onStepChange: (step: BulkEditStep | null) => void;
  onDeleted: () => void;
}

export function BulkEditSheet({
  fixtures,
  step,
  onStepChange,
  onDeleted,
}: BulkEditSheetProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {changeEntries, deleteEntries} = usePatchEdits();
  const entries = fixtures.map(({entry}) => entry);
  const [{fixtureType, mode}] = fixtures;
  const commonType = fixtures.every(other => other.fixtureType === fixtureType)
    ? fixtureType
    : undefined;

  const closeSheet = () => onStepChange(null);
  const setFields = (fields: Partial<PatchEntry>) =>
    changeEntries(entries.map(entry => ({...entry, ...fields})));
  const setMode = (type: FixtureType, newMode: FixtureMode) =>
    changeEntries(entries.map(entry => applyMode(entry, type, newMode)));

  const actions = compact<Action>([
    {
      label: formatMessage(messages.readdress),
      icon: NodeIndexOutlined,
      onPress: () =>
        openScreen('Readdress', {
          showId: entries[0].showId,
          patchEntryIds: entries.map(({id}) => id),
        }),
    },
    commonType &&
      commonType.modes.length > 0 && {
        label: formatMessage(messages.changeMode),
        icon: ControlOutlined,
        onPress: () => onStepChange('mode'),
      },
    {
      label: formatMessage(messages.replaceType),
      icon: SwapOutlined,
      onPress: () => onStepChange('type'),
    },
    ...FIELD_ACTIONS.map(({field, icon}) => ({
      label: formatMessage(messages[`${field}.action`]),
      icon,
      onPress: () => onStepChange(field),
    })),
    entries.some(entry => entry.fixtureCheckStatus !== 'unchecked') && {
      label: formatMessage(messages.resetCheck),
      icon: UndoOutlined,
      onPress: () =>
        setFields({fixtureCheckStatus: 'unchecked', fixtureCheckNote: ''}),
    },
    {
      label: formatMessage(messages.unpatch),
      icon: DisconnectOutlined,
      onPress: () => setFields({addresses: []}),
    },
    {
      label: formatMessage(commonMessages.delete),
      icon: DeleteOutlined,
      isDestructive: true,
      onPress() {
        deleteEntries(entries);
        onDeleted();
      },
    },
  ]);

  switch (step) {
    case 'menu':
      return (
        <ActionSheet
          title={formatMessage(messages.selectedCount, {count: entries.length})}
          actions={actions}
          onClose={closeSheet}
        />
      );
    case 'type':
      return (
        <FixturePicker canAddTypes onPick={setMode} onClose={closeSheet} />
      );
    case 'mode':
      return (
        commonType && (
          <SelectSheet
            label={formatMessage(messages.changeMode)}
            options={listModeOptions(commonType)}
            value={
              mode && fixtures.every(other => other.mode === mode)
                ? commonType.modes.indexOf(mode)
                : -1
            }
            onChange={modeIndex =>
              setMode(commonType, commonType.modes[modeIndex])
            }
            onClose={closeSheet}
          />
        )
      );
    default:
      return (
        <BulkFieldSheet entries={entries} field={step} onClose={closeSheet} />
      );
  }
}

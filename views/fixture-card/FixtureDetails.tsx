import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import TableOutlined from '@ant-design/icons-svg/es/asn/TableOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {patchMessages} from '../../components/patch/messages';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {Row, ValueRow} from '../../components/Row';
import {
  getNetworkUniverse,
  isValidUniverse,
} from '../../domain/network/universes';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import {useNavigation} from '../../helpers/navigation';
import {useAppSelector} from '../../store/hooks';
import {selectLastViewedUniverse} from '../../store/network/slice';
import {selectCurrentShow} from '../../store/records/selectors';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';

export function FixtureDetails({
  fixture: {entry, fixtureType},
}: {
  fixture: PatchFixture;
}) {
  const {formatMessage} = useIntl();
  const {openScreen, closeScreen} = useNavigation();
  const {deleteEntries} = usePatchEdits();
  const {protocol} = useAppSelector(selectLastViewedUniverse);
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  // The viewer names only the fixtures of the current show.
  const isInCurrentShow =
    useAppSelector(selectCurrentShow)?.id === entry.showId;
  const universe = isInCurrentShow ? entry.addresses[0]?.universe : undefined;
  const properties = [
    {message: patchMessages.circuit, value: entry.circuit},
    {message: patchMessages.color, value: entry.color},
    {message: patchMessages.notes, value: entry.notes},
  ].filter(({value}) => value !== '');

  /** Keeps the protocol last viewed. sACN can carry a universe beyond Art-Net's range. */
  function openViewer(showUniverse: number) {
    const target = getNetworkUniverse(
      protocol,
      showUniverse,
      firstArtNetUniverse,
    );
    openScreen(
      'DmxViewer',
      isValidUniverse(target)
        ? target
        : {protocol: 'sacn', universe: showUniverse},
    );
  }

  async function deleteFixture() {
    await closeScreen();
    deleteEntries([entry]);
  }

  return (
    <>
      {properties.length > 0 && (
        <RowGroup>
          {properties.map(({message, value}) => (
            <ValueRow
              key={message.id}
              label={formatMessage(message)}
              value={value}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {entry.addresses.length > 0 && (
          <Row
            hasChevron
            icon={ControlOutlined}
            title={formatMessage(messages.openConsole)}
            onPress={() => openScreen('Console', {patchEntryId: entry.id})}
          />
        )}
        {universe !== undefined && (
          <Row
            hasChevron
            icon={TableOutlined}
            title={formatMessage(messages.openViewer, {universe})}
            onPress={() => openViewer(universe)}
          />
        )}
        {fixtureType?.deletedAt === null && (
          <Row
            hasChevron
            icon={BulbOutlined}
            title={formatMessage(messages.openType)}
            onPress={() =>
              openScreen('FixtureDetail', {fixtureTypeId: fixtureType.id})
            }
          />
        )}
        <Row
          icon={DeleteOutlined}
          iconColor="danger"
          title={formatMessage(messages.deleteFixture)}
          titleColor="danger"
          onPress={deleteFixture}
        />
      </RowGroup>
    </>
  );
}

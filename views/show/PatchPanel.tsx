import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {StateView} from '../../components/states/StateView';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {messages} from './messages';
import {PatchList, type PatchListProps} from './PatchList';
import {SelectionBar} from './SelectionBar';

export function PatchPanel({
  showId,
  listing,
  selection,
}: PatchListProps & {showId: string}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const universe =
    typeof listing.scope === 'number' ? listing.scope : undefined;
  return (
    <>
      {listing.patch.fixtures.length === 0 ? (
        <StateView
          icon={BulbOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      ) : (
        <PatchList listing={listing} selection={selection} />
      )}
      {selection.isActive ? (
        <SelectionBar listing={listing} selection={selection} />
      ) : (
        <BottomBar>
          {listing.query && listing.fixtures.length > 0 ? (
            <Button
              label={formatMessage(messages.selectResults, {
                count: listing.fixtures.length,
              })}
              onPress={() => selection.selectFixtures(listing.fixtures)}
            />
          ) : (
            <Button
              variant="primary"
              icon={PlusOutlined}
              label={formatMessage(messages.patchFixtures)}
              onPress={guardAction(() =>
                openScreen('PatchFixtures', {showId, universe}),
              )}
            />
          )}
        </BottomBar>
      )}
    </>
  );
}

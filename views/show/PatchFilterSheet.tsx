import uniq from 'lodash-es/uniq';
import {useIntl} from 'react-intl';
import {SelectField} from '../../components/forms/SelectField';
import type {Option} from '../../components/Option';
import {patchMessages} from '../../components/patch/messages';
import {SegmentedControl} from '../../components/SegmentedControl';
import {FilterSheet} from '../../components/sheets/FilterSheet';
import {EMPTY_FIELD_FILTER} from '../../domain/patch/filterFixtures';
import {getTypeName, type PatchFixture} from '../../domain/patch/PatchFixture';
import {FIXTURE_CHECK_STATUSES} from '../../domain/patch/records';
import {SORT_KEYS} from '../../domain/patch/sortFixtures';
import {sortNaturally} from '../../domain/text/naturalOrder';
import {messages} from './messages';
import type {PatchListing} from './usePatchListing';

export function PatchFilterSheet({
  listing,
  onClose,
}: {
  listing: PatchListing;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const {patch, order, setOrder, filter, setFilter} = listing;
  const anyOption = {value: null, label: formatMessage(messages.any)};

  function listOptions(
    getText: (fixture: PatchFixture) => string,
  ): Option<string | null>[] {
    const texts = sortNaturally(
      uniq(patch.fixtures.map(getText)),
      text => text,
    );
    return [
      anyOption,
      ...texts.map(text => ({
        value: text,
        label: text || formatMessage(messages.none),
      })),
    ];
  }

  return (
    <FilterSheet
      title={formatMessage(messages.sortAndFilter)}
      onClose={onClose}
      onClear={() => setFilter(EMPTY_FIELD_FILTER)}>
      <SelectField
        label={formatMessage(messages.sortBy)}
        options={SORT_KEYS.map(key => ({
          value: key,
          label: formatMessage(patchMessages[key]),
        }))}
        value={order.key}
        onChange={key => setOrder({...order, key})}
      />
      <SegmentedControl
        label={formatMessage(messages.direction)}
        options={[
          {value: false, label: formatMessage(messages.ascending)},
          {value: true, label: formatMessage(messages.descending)},
        ]}
        value={order.isDescending ?? false}
        onChange={isDescending => setOrder({...order, isDescending})}
      />
      <SelectField
        label={formatMessage(patchMessages.position)}
        options={listOptions(({entry}) => entry.positionName)}
        value={filter.positionName}
        onChange={positionName => setFilter({...filter, positionName})}
      />
      <SelectField
        label={formatMessage(patchMessages.type)}
        options={listOptions(getTypeName)}
        value={filter.typeName}
        onChange={typeName => setFilter({...filter, typeName})}
      />
      <SelectField
        label={formatMessage(patchMessages.check)}
        options={[
          anyOption,
          ...FIXTURE_CHECK_STATUSES.map(value => ({
            value,
            label: formatMessage(patchMessages[value]),
          })),
        ]}
        value={filter.checkStatus}
        onChange={checkStatus => setFilter({...filter, checkStatus})}
      />
    </FilterSheet>
  );
}

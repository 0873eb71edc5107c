import memoize from 'lodash-es/memoize';
import {useMemo} from 'react';
import {getAttributeLabel} from '../../domain/fixtures/attributes';
import {
  getShowUniverse,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {listLabeledChannels} from '../../domain/network/viewer/fixtureValues';
import {formatAddress} from '../../domain/patch/address';
import {getFixtureTitle} from '../../domain/patch/PatchFixture';
import {findSlotOwners, type SlotOwner} from '../../domain/patch/slotOwners';
import {intl} from '../../helpers/intl';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';

function describeAttribute({definition, byteIndex, offset}: SlotOwner): string {
  if (!definition) {
    return intl.formatMessage(messages.slotOffset, {offset});
  }
  const attribute = getAttributeLabel(definition.attribute);
  return byteIndex === 0
    ? attribute
    : intl.formatMessage(messages.fineByte, {attribute});
}

/** The part of the current show that listens to a universe. */
export function useUniversePatch(target: NetworkUniverse) {
  const {show, patch} = useCurrentPatch();
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const universe = getShowUniverse(target, firstArtNetUniverse);

  return useMemo(() => {
    const fixtures = patch.fixturesByUniverse.get(universe) ?? [];
    const findOwners = memoize((slotIndex: number) =>
      findSlotOwners(fixtures, {universe, address: slotIndex + 1}),
    );
    return {
      show,
      universe,
      fixtures,
      findOwners,
      findChannel: memoize((slotIndex: number) =>
        findOwners(slotIndex)
          .flatMap(({fixture}) => listLabeledChannels(fixture, universe))
          .find(({slotIndexes}) => slotIndexes.includes(slotIndex)),
      ),
      formatSlot: (slotIndex: number) =>
        formatAddress({universe, address: slotIndex + 1}),
      /** Returns "102 Spot SL · Dimmer". Empty for an unpatched slot. */
      describeSlot: (slotIndex: number) =>
        findOwners(slotIndex)
          .map(
            owner =>
              `${getFixtureTitle(owner.fixture)} · ${describeAttribute(owner)}`,
          )
          .join(', '),
    };
  }, [patch, show, universe]);
}

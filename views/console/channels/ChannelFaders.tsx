import range from 'lodash-es/range';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {useEngineValue} from '../../../components/output/useEngineValue';
import type {ConsoleEngine} from '../../../domain/console/ConsoleEngine';
import {MAX_SLOT_VALUE} from '../../../domain/console/ConsoleState';
import {getSlotValue} from '../../../domain/console/faders';
import {setRawValue} from '../../../domain/console/rawActions';
import {findPatchedChannel, type Rig} from '../../../domain/console/Rig';
import {
  getAbsoluteAddress,
  SLOT_COUNT,
  type DmxAddress,
} from '../../../domain/patch/address';
import {getShortName} from '../../../domain/patch/PatchFixture';
import {useColors} from '../../../helpers/theme';
import {Fader} from '../controls/Fader';
import {FaderBank} from '../controls/FaderBank';
import {getFaderColor} from '../controls/faderColors';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {describeSlot} from './channelText';

const ADDRESSES = range(1, SLOT_COUNT + 1);

export function ChannelFaders({
  workspace: {engine, rig, rawAddress},
}: WorkspaceProps) {
  return (
    <FaderBank
      items={ADDRESSES}
      initialIndex={rawAddress.address - 1}
      getKey={String}
      renderFader={address => (
        <ChannelFader
          engine={engine}
          rig={rig}
          universe={rawAddress.universe}
          address={address}
        />
      )}
    />
  );
}

const ChannelFader = memo(
  ({
    engine,
    rig,
    universe,
    address,
  }: DmxAddress & {engine: ConsoleEngine; rig: Rig}) => {
    const {formatMessage} = useIntl();
    const absoluteAddress = getAbsoluteAddress({universe, address});
    const channel = findPatchedChannel(rig, absoluteAddress);
    const value = useEngineValue(engine, snapshot =>
      getSlotValue(snapshot, rig, absoluteAddress),
    );
    const parameter = channel?.parameter;
    return (
      <Fader
        label={formatMessage(messages.channel, {address})}
        captions={[
          String(address),
          channel ? describeSlot(channel, address) : '',
          channel ? getShortName(channel.fixture) : '',
        ]}
        level={value / MAX_SLOT_VALUE}
        maxValue={MAX_SLOT_VALUE}
        color={getFaderColor(parameter, useColors())}
        protectedSpans={
          parameter?.offsets.length === 1 ? parameter.protectedSpans : []
        }
        onChange={level =>
          engine.apply(
            setRawValue(absoluteAddress, Math.round(level * MAX_SLOT_VALUE)),
          )
        }
      />
    );
  },
);

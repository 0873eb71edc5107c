import clamp from 'lodash-es/clamp';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {MAX_TITLE_SCALE} from '../../../components/output/textScale';
import {useEngineValue} from '../../../components/output/useEngineValue';
import {Text} from '../../../components/Text';
import {MAX_SLOT_VALUE} from '../../../domain/console/ConsoleState';
import {checkSlot, endSlotCheck} from '../../../domain/console/rawActions';
import {
  findPatchedChannel,
  findProtectedChannel,
} from '../../../domain/console/Rig';
import {
  formatAddress,
  getAbsoluteAddress,
  SLOT_COUNT,
} from '../../../domain/patch/address';
import {getFixtureTitle} from '../../../domain/patch/PatchFixture';
import {spacing} from '../../../helpers/tokens';
import {FillingScrollView} from '../controls/FillingScrollView';
import {Slider} from '../controls/Slider';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {describeSlot} from './channelText';

/** Raises one slot at a time. Nothing changes on stage before Start. */
export function ChannelCheck({workspace}: WorkspaceProps) {
  const {formatMessage} = useIntl();
  const {engine, rig, rawAddress, setRawAddress} = workspace;
  const [level, setLevel] = useState(1);
  const isChecking = useEngineValue(
    engine,
    ({state}) => state.checkedSlot !== null,
  );
  const absoluteAddress = getAbsoluteAddress(rawAddress);
  const value = Math.round(level * MAX_SLOT_VALUE);
  const channel = findPatchedChannel(rig, absoluteAddress);

  useEffect(() => {
    if (isChecking) {
      engine.apply(checkSlot(absoluteAddress, value));
    }
  }, [absoluteAddress, engine, isChecking, value]);
  useEffect(() => () => engine.apply(endSlotCheck), [engine]);

  function stepAddress(step: number) {
    setRawAddress({
      ...rawAddress,
      address: clamp(rawAddress.address + step, 1, SLOT_COUNT),
    });
  }

  return (
    <FillingScrollView contentStyle={styles.container}>
      <Card style={styles.card}>
        <Text
          variant="readout"
          color={isChecking ? 'accent' : 'text'}
          maxFontSizeMultiplier={1}>
          {formatAddress(rawAddress)}
        </Text>
        <Text
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.text}>
          {channel
            ? `${getFixtureTitle(channel.fixture)} · ${describeSlot(channel, rawAddress.address)}`
            : formatMessage(messages.notPatched)}
        </Text>
        {findProtectedChannel(rig, absoluteAddress) && (
          <Text variant="caption" color="warning" style={styles.text}>
            {formatMessage(messages.protectedSlot)}
          </Text>
        )}
      </Card>
      <Slider
        label={formatMessage(messages.level)}
        level={level}
        onChange={setLevel}
      />
      {isChecking ? (
        <ButtonRow>
          <Button
            label={formatMessage(messages.stopCheck)}
            onPress={() => engine.apply(endSlotCheck)}
          />
          <Button
            label={formatMessage(messages.previous)}
            onPress={() => stepAddress(-1)}
          />
          <Button
            variant="primary"
            label={formatMessage(messages.next)}
            onPress={() => stepAddress(1)}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="primary"
          label={formatMessage(messages.startCheck)}
          onPress={() => engine.apply(checkSlot(absoluteAddress, value))}
        />
      )}
    </FillingScrollView>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: {textAlign: 'center'},
});

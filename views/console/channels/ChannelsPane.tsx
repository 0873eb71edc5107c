import clamp from 'lodash-es/clamp';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {ChipRow} from '../../../components/Chip';
import {createAddressSchema} from '../../../components/forms/addressSchema';
import {FormTextField} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {
  formatAddress,
  MAX_UNIVERSE,
  parseAddress,
} from '../../../domain/patch/address';
import {spacing} from '../../../helpers/tokens';
import {Stepper} from '../controls/Stepper';
import {messages} from '../messages';
import {CHANNEL_TOOLS} from '../usePaneChoices';
import type {WorkspaceProps} from '../useWorkspace';
import {ChannelCheck} from './ChannelCheck';
import {ChannelFaders} from './ChannelFaders';
import {Keypad} from './Keypad';

/** Raw control of one universe. */
export function ChannelsPane({workspace}: WorkspaceProps) {
  const {formatMessage} = useIntl();
  const {rawAddress, setRawAddress, choices, updateChoices} = workspace;
  const {universe} = rawAddress;
  const tool = choices.channelTool;
  const [isTypingAddress, setIsTypingAddress] = useState(false);
  return (
    <View style={styles.pane}>
      <View style={styles.stepper}>
        <Stepper
          title={formatMessage(messages.universe, {universe})}
          subtitle={formatMessage(messages.goToAddressHint)}
          previousLabel={formatMessage(messages.previousUniverse)}
          nextLabel={formatMessage(messages.nextUniverse)}
          onStep={step =>
            setRawAddress({
              universe: clamp(universe + step, 1, MAX_UNIVERSE),
              address: 1,
            })
          }
          onPress={() => setIsTypingAddress(true)}
        />
      </View>
      <ChipRow
        label={formatMessage(messages.channelTool)}
        options={CHANNEL_TOOLS.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={tool}
        onChange={channelTool => updateChoices({channelTool})}
      />
      {tool === 'faders' && (
        <ChannelFaders key={formatAddress(rawAddress)} workspace={workspace} />
      )}
      {tool === 'keypad' && <Keypad key={universe} workspace={workspace} />}
      {tool === 'channelCheck' && <ChannelCheck workspace={workspace} />}
      {isTypingAddress && (
        <FormSheet
          title={formatMessage(messages.goToAddress)}
          submitLabel={formatMessage(messages.go)}
          initialValues={{address: formatAddress(rawAddress)}}
          schema={object({address: createAddressSchema()})}
          onSubmit={({address}) => {
            setIsTypingAddress(false);
            setRawAddress(parseAddress(address)!);
          }}
          onClose={() => setIsTypingAddress(false)}>
          <FormTextField
            name="address"
            label={formatMessage(messages.address)}
            hint={formatMessage(messages.addressHint)}
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
          />
        </FormSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, gap: spacing.xs},
  stepper: {paddingHorizontal: spacing.lg},
});

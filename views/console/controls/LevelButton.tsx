import {useState, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {messages} from '../messages';
import {LevelSheet} from './LevelSheet';
import type {LevelControl} from './useLevelControl';

interface LevelButtonProps {
  control: LevelControl;
  style: StyleProp<ViewStyle>;
}

/** Wraps a fader's value. A tap opens a sheet for typing it. */
export function LevelButton({
  control,
  style,
  children,
}: PropsWithChildren<LevelButtonProps>) {
  const {formatMessage} = useIntl();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <Touchable
        aria-label={formatMessage(messages.typeLevel, {name: control.label})}
        onPress={() => setIsTyping(true)}
        style={style}>
        {children}
      </Touchable>
      {isTyping && (
        <LevelSheet control={control} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

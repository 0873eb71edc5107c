import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useEngineValue} from '../../../components/output/useEngineValue';
import type {ConsoleEngine} from '../../../domain/console/ConsoleEngine';
import {setGrandMaster} from '../../../domain/console/fixtureActions';
import {spacing} from '../../../helpers/tokens';
import {Slider} from '../controls/Slider';
import {messages} from '../messages';

/** The grand master, after the pane's record button. */
export function MasterRow({
  engine,
  children,
}: PropsWithChildren<{engine: ConsoleEngine}>) {
  const {formatMessage} = useIntl();
  return (
    <View style={playbackStyles.row}>
      <View style={playbackStyles.narrowCell}>{children}</View>
      <View style={playbackStyles.wideCell}>
        <Slider
          label={formatMessage(messages.grandMaster)}
          level={useEngineValue(engine, ({state}) => state.grandMaster)}
          onChange={level => engine.apply(setGrandMaster(level))}
        />
      </View>
    </View>
  );
}

export const playbackStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  narrowCell: {width: '42%'},
  wideCell: {flex: 1},
});

import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {getCandela} from '../../../domain/photometrics/illuminance';
import type {LightOutput} from '../../../domain/photometrics/LightOutput';
import {formatAngles, formatCandela, listBeamWidths} from '../figureText';
import {messages} from '../messages';

/** A light's intensity and angles, at the end of a wide row. */
export function OutputColumns({output}: {output: LightOutput}) {
  const {formatMessage} = useIntl();
  const columns = [
    {message: messages.peakIntensity, text: formatCandela(getCandela(output))},
    ...listBeamWidths(output).map(({kind, anglesDeg}) => ({
      message: messages[`${kind}Angle`],
      text: formatAngles(anglesDeg),
    })),
  ];
  return (
    <View style={styles.columns}>
      {columns.map(({message, text}) => (
        <View key={message.id} style={styles.column}>
          <Text>{text}</Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(message)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {width: '55%', flexDirection: 'row'},
  column: {width: '33%', gap: 2},
});

import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ShowContents} from '../../domain/imports/ShowContents';
import type {Patch} from '../../domain/patch/Patch';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';

export function ShowCounts({
  contents,
  patch,
}: {
  contents: ShowContents;
  patch: Patch;
}) {
  const {formatMessage, formatNumber} = useIntl();
  const {plots, palettes, presets, effects, cues} = contents;
  const optionalCounts = [
    {message: messages.plots, count: plots.length},
    {
      message: messages.looks,
      count: palettes.length + presets.length + effects.length,
    },
    {message: messages.cues, count: cues.length},
  ];
  const counts = [
    {message: messages.fixtures, count: patch.fixtures.length},
    {message: messages.universes, count: patch.universes.length},
    ...optionalCounts.filter(({count}) => count > 0),
  ];
  return (
    <Card style={styles.card}>
      {counts.map(({message, count}) => (
        <View key={message.id} accessible style={styles.count}>
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(message, {count})}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  count: {flexGrow: 1, alignItems: 'center'},
});

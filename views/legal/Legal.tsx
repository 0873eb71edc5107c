import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/tokens';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {messages} from './messages';

const SECTION_IDS = {
  terms: ['license', 'trial', 'renewal', 'expiry', 'safety', 'warranty'],
  privacy: ['collection', 'sync', 'gdtf', 'sensors', 'payment', 'erasure'],
} as const;

export function Legal({page}: ScreenProps['Legal']) {
  const {formatMessage} = useIntl();
  useTopBar({title: formatMessage(messages[page])});
  return (
    <ScrollContent>
      {SECTION_IDS[page].map(id => (
        <View key={id} style={styles.section}>
          <Text role="heading" variant="rowTitle">
            {formatMessage(messages[`${id}.title`])}
          </Text>
          <Text selectable variant="paragraph" color="textMuted">
            {formatMessage(messages[`${id}.text`])}
          </Text>
        </View>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs, paddingTop: spacing.xs},
});

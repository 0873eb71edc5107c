import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

/** The renewal terms, Restore and legal links that both stores require beside a price. */
export function PurchaseTerms({
  isRestoring,
  onRestore,
}: {
  isRestoring: boolean;
  onRestore: () => void;
}) {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const {openScreen} = useNavigation();
  return (
    <View>
      <Text variant="caption" color="textMuted" style={styles.terms}>
        {formatMessage(messages.renewalTerms, {
          store: formatMessage(messages[billing.storeName]),
        })}
      </Text>
      <View style={styles.links}>
        <Button
          variant="plain"
          label={formatMessage(messages.restore)}
          isBusy={isRestoring}
          onPress={onRestore}
          style={styles.link}
        />
        {(['terms', 'privacy'] as const).map(page => (
          <Button
            key={page}
            variant="plain"
            label={formatMessage(messages[page])}
            onPress={() => openScreen('Legal', {page})}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: {textAlign: 'center'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {paddingHorizontal: spacing.sm},
});

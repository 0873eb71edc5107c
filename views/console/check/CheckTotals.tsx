import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {countCheckResults} from '../../../domain/console/createFaultList';
import type {PatchFixture} from '../../../domain/patch/PatchFixture';
import {messages} from '../messages';

export const CHECK_TONES = {
  pass: 'success',
  fault: 'danger',
  unchecked: undefined,
} as const;
const STATUSES = ['pass', 'fault', 'unchecked'] as const;

export function CheckTotals({fixtures}: {fixtures: PatchFixture[]}) {
  const {formatMessage, formatNumber} = useIntl();
  const counts = countCheckResults(fixtures);
  return (
    <ButtonRow>
      {STATUSES.map(status => (
        <Card key={status} accessible style={styles.total}>
          <Text variant="title" color={CHECK_TONES[status]}>
            {formatNumber(counts[status])}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(messages[`${status}Count`], {count: counts[status]})}
          </Text>
        </Card>
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({total: {alignItems: 'center', gap: 2}});

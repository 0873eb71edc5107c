import sumBy from 'lodash-es/sumBy';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ProtocolActivity} from '../../domain/network/detector/Detector';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {formatRate} from './activityText';
import {messages} from './messages';
import {RateChart} from './RateChart';

/** The sum of every protocol's traffic. */
export function TrafficCard({activities}: {activities: ProtocolActivity[]}) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const totalRates = activities[0].rates.map((_, index) =>
    sumBy(activities, ({rates}) => rates[index]),
  );
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="rowTitle">
            {formatMessage(messages.heardSummary, {
              count: activities.filter(({match}) => match).length,
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(messages.listenOnly)}
          </Text>
        </View>
        <Text variant="title" color="data">
          {formatRate(totalRates)}
        </Text>
      </View>
      <RateChart rates={totalRates} height={isWide ? 180 : 130} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});

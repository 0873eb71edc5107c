import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import QuestionCircleOutlined from '@ant-design/icons-svg/es/asn/QuestionCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import difference from 'lodash-es/difference';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {isWarning, type Finding} from '../../domain/network/rig-check/Finding';
import {formatNumberRanges} from '../../domain/text/formatNumberRanges';
import {spacing} from '../../helpers/tokens';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {describeCoverage} from './describeFinding';
import {rigCheckMessages as messages} from './messages';
import type {TimedScan} from './useScan';

const VERDICTS = {
  nothingHeard: {icon: QuestionCircleOutlined, color: 'textMuted'},
  warningCount: {icon: WarningOutlined, color: 'warning'},
  healthy: {icon: CheckCircleOutlined, color: 'success'},
} as const;

/** The overall result, and what is known about each patched universe. */
export function RigCheckVerdict({
  scan,
  findings,
}: {
  scan: TimedScan;
  findings: Finding[];
}) {
  const {formatMessage} = useIntl();
  const {patch} = useCurrentPatch();
  const count = findings.filter(isWarning).length;
  const isNothingHeard = scan.devices.length === 0;
  const heardVerdict = count > 0 ? 'warningCount' : 'healthy';
  const verdict = isNothingHeard ? 'nothingHeard' : heardVerdict;

  const listUniverses = (kind: 'noData' | 'unchecked') =>
    findings.flatMap(finding =>
      finding.kind === kind ? finding.showUniverses : [],
    );
  const [idle, unchecked] = [
    listUniverses('noData'),
    listUniverses('unchecked'),
  ];
  const universeGroups = [
    {
      name: 'withData',
      tone: 'success',
      universes: difference(patch.universes, idle, unchecked),
    },
    {name: 'withoutData', tone: 'warning', universes: idle},
    {name: 'notChecked', tone: undefined, universes: unchecked},
  ] as const;

  return (
    <Card style={styles.card}>
      <Icon {...VERDICTS[verdict]} size={40} />
      <Text role="heading" variant="title" style={styles.text}>
        {formatMessage(messages[verdict], {count})}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {isNothingHeard
          ? formatMessage(messages.nothingHeardMessage)
          : describeCoverage(scan)}
      </Text>
      <View style={styles.badges}>
        {universeGroups
          .filter(({universes}) => universes.length > 0)
          .map(({name, tone, universes}) => (
            <Badge
              key={name}
              tone={tone}
              label={formatMessage(messages[name], {
                universes: formatNumberRanges(universes),
              })}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl},
  text: {textAlign: 'center'},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});

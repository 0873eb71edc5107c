import difference from 'lodash-es/difference';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import type {Finding} from '../../domain/network/rig-check/Finding';
import {formatNumberRanges} from '../../domain/text/formatNumberRanges';
import {spacing} from '../../helpers/tokens';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {describeCoverage} from './describeFinding';
import {getCheckStatus} from './getCheckStatus';
import {rigCheckMessages as messages} from './messages';
import type {TimedScan} from './useScan';

/** The overall result, and what is known about each patched universe. */
export function RigCheckSummary({
  scan,
  findings,
}: {
  scan: TimedScan;
  findings: Finding[];
}) {
  const {formatMessage} = useIntl();
  const {patch} = useCurrentPatch();
  const {title, icon, color} = getCheckStatus(scan, findings);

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
      <Icon icon={icon} color={color} size={40} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {scan.devices.length === 0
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

import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useIsOutputOn} from '../../../components/output/outputGuards';
import {FaultSheet} from '../../../components/patch/FaultSheet';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {setSoloFixture} from '../../../domain/console/fixtureActions';
import {findFixtures} from '../../../domain/console/Rig';
import type {FixtureCheckStatus} from '../../../domain/patch/records';
import {commonMessages} from '../../../helpers/messages';
import {READABLE_WIDTH, spacing} from '../../../helpers/tokens';
import {useServices} from '../../../services/useServices';
import {useAppDispatch} from '../../../store/hooks';
import {updateRecord} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {CheckedFixtureCard} from './CheckedFixtureCard';

interface FixtureCheckProps extends WorkspaceProps {
  fixtureIds: string[];
  currentId: string;
  onFinish: () => void;
}

export function FixtureCheck({
  workspace: {live, engine, rig},
  fixtureIds,
  currentId,
  onFinish,
}: FixtureCheckProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isOutputOn = useIsOutputOn(live.output);
  const [isNotingFault, setIsNotingFault] = useState(false);
  const fixtures = findFixtures(rig, fixtureIds);
  const index = fixtures.findIndex(({id}) => id === currentId);
  // Sync can remove the fixture during its turn.
  const fixture = rig.fixturesById.get(currentId);
  const progressLabel = formatMessage(messages.checkProgress, {
    number: index + 1,
    count: fixtures.length,
  });

  function showFixture(nextIndex: number) {
    if (nextIndex < fixtures.length) {
      engine.apply(setSoloFixture(fixtures[nextIndex].id));
    } else {
      onFinish();
    }
  }

  function markFixture(
    fixtureCheckStatus: FixtureCheckStatus,
    fixtureCheckNote: string,
  ) {
    haptics.play(fixtureCheckStatus === 'pass' ? 'success' : 'warning');
    showFixture(index + 1);
    dispatch(
      updateRecord('patchEntries', currentId, {
        fixtureCheckStatus,
        fixtureCheckNote,
      }),
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text role="heading" variant="control" style={styles.title}>
          {progressLabel}
        </Text>
        <Button
          variant="plain"
          label={formatMessage(commonMessages.done)}
          onPress={onFinish}
        />
      </View>
      <ProgressBar
        label={progressLabel}
        fraction={(index + 1) / fixtures.length || 0}
      />
      {fixture && (
        <CheckedFixtureCard fixture={fixture} isOutputOn={isOutputOn} />
      )}
      <ButtonRow>
        <Button
          label={formatMessage(messages.previous)}
          isDisabled={index <= 0}
          onPress={() => showFixture(index - 1)}
        />
        <Button
          label={formatMessage(messages.next)}
          onPress={() => showFixture(index + 1)}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          variant="danger"
          icon={WarningOutlined}
          label={formatMessage(messages.fault)}
          onPress={() => setIsNotingFault(true)}
          style={styles.verdict}
        />
        <Button
          variant="primary"
          icon={CheckOutlined}
          label={formatMessage(messages.pass)}
          onPress={() => markFixture('pass', '')}
          style={styles.verdict}
        />
      </ButtonRow>
      {isNotingFault && fixture && (
        <FaultSheet
          fixture={fixture}
          onSubmit={note => markFixture('fault', note)}
          onClose={() => setIsNotingFault(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  title: {flex: 1},
  verdict: {minHeight: 60},
});

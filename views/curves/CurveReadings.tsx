import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {OutputBar} from '../../components/output/OutputBar';
import {OutputButtons} from '../../components/output/OutputButtons';
import {
  useIsOutputOn,
  useLeaveGuard,
} from '../../components/output/outputGuards';
import {NetworkLostBanner} from '../../components/output/OutputNetworkGuard';
import {useLiveConsole} from '../../components/output/useLiveConsole';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {PermissionGuard} from '../../components/states/PermissionGuard';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {buildRig} from '../../domain/console/Rig';
import {createLevelSource} from '../../domain/curves/levelSource';
import type {Curve} from '../../domain/curves/records';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectCurrentShow} from '../../store/records/selectors';
import {GuidedEntry} from './GuidedEntry';
import {messages} from './messages';
import {useCurve} from './useCurve';

const EMPTY_SHOW = {rig: buildRig([]), effects: []};

export function CurveReadings({curveId}: {curveId: string}) {
  const {curve, fixtureType} = useCurve(curveId);
  return curve ? (
    <LiveReadings curve={curve} fixtureType={fixtureType} />
  ) : (
    <MissingRecordState />
  );
}

function LiveReadings({
  curve,
  fixtureType,
}: {
  curve: Curve;
  fixtureType: FixtureType | undefined;
}) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {fixtures} = useAppSelector(state =>
    selectPatch(state, selectCurrentShow(state)?.id),
  );
  const {fixtureTypeId, modeName, parameter, address} = curve;
  const source = useMemo(
    () =>
      createLevelSource(
        {fixtureTypeId, modeName, parameter, address},
        fixtureType,
        fixtures,
      ),
    [address, fixtureType, fixtureTypeId, fixtures, modeName, parameter],
  );
  const live = useLiveConsole(source?.show ?? EMPTY_SHOW);
  const isOutputOn = useIsOutputOn(live.output);
  const {onBack, leaveSheet} = useLeaveGuard(live.output);
  useTopBar({
    title: formatMessage(messages.takeReadings),
    subtitle: curve.name,
    onBack,
  });

  function finishReadings() {
    live.release();
    closeScreen();
  }

  return (
    <>
      <View style={styles.output}>
        {source || isOutputOn ? (
          <OptionalOutput live={live} />
        ) : (
          <Banner
            tone="data"
            message={formatMessage(
              address ? messages.unavailableNote : messages.noAddressNote,
            )}
          />
        )}
      </View>
      <GuidedEntry
        curve={curve}
        live={live}
        source={source}
        onFinish={finishReadings}
      />
      {isOutputOn && <OutputButtons live={live} />}
      {leaveSheet}
    </>
  );
}

/** Readings can be typed without a network, so only the output bar is guarded. */
function OptionalOutput({live}: {live: LiveConsole}) {
  const {formatMessage} = useIntl();
  return useObservable(useServices().showNetwork.activeInterface) ? (
    <PermissionGuard permission="localNetwork">
      <OutputBar live={live} />
    </PermissionGuard>
  ) : (
    <>
      <NetworkLostBanner output={live.output} />
      <Banner tone="data" message={formatMessage(messages.offlineNote)} />
    </>
  );
}

const styles = StyleSheet.create({
  output: {
    maxHeight: '50%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

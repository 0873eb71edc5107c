import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import LineChartOutlined from '@ant-design/icons-svg/es/asn/LineChartOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import compact from 'lodash-es/compact';
import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Sparkline} from '../../components/charts/Sparkline';
import {List} from '../../components/List';
import {useDeleteAction} from '../../components/sheets/useDeleteAction';
import {StateView} from '../../components/states/StateView';
import {SwipeRow} from '../../components/SwipeRow';
import type {Curve} from '../../domain/curves/records';
import {sortNaturally} from '../../domain/text/naturalOrder';
import {commonMessages} from '../../helpers/messages';
import {useIsScreenVisible, useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppSelector} from '../../store/hooks';
import {selectRecords, selectTable} from '../../store/records/selectors';
import {selectIsLocked} from '../../store/subscription/slice';
import {CurveExportSheet} from './CurveExportSheet';
import {describeCurveChannel} from './curveText';
import {messages} from './messages';

/** After expiry, opens the paywall once. Closing it leaves the curves to view and export. */
function usePaywallOnOpen() {
  const {openScreen} = useNavigation();
  const isLocked = useAppSelector(selectIsLocked);
  const isVisible = useIsScreenVisible();
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (isLocked && isVisible && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      openScreen('Paywall');
    }
  }, [isLocked, isVisible, openScreen]);
}

export function Curves() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  const createDeleteAction = useDeleteAction('curves');
  const curves = useAppSelector(state => selectRecords(state, 'curves'));
  const fixtureTypes = useAppSelector(state =>
    selectTable(state, 'fixtureTypes'),
  );
  const isWide = useIsWideLayout();
  const [exportedCurve, setExportedCurve] = useState<Curve | null>(null);
  useTopBar({title: formatMessage(messages.title)});
  usePaywallOnOpen();

  function renderCurve({item: curve}: {item: Curve}) {
    const readingCount = formatMessage(messages.readingCount, {
      count: curve.points.length,
    });
    return (
      <SwipeRow
        icon={LineChartOutlined}
        iconColor="accent"
        title={curve.name}
        subtitle={`${describeCurveChannel(curve, fixtureTypes[curve.fixtureTypeId ?? ''])} · ${readingCount}`}
        trailing={
          isWide && (
            <Sparkline values={curve.points.map(point => point.reading)} />
          )
        }
        actions={compact([
          curve.points.length > 0 && {
            label: formatMessage(commonMessages.export),
            icon: ExportOutlined,
            onPress: () => setExportedCurve(curve),
          },
          createDeleteAction(curve),
        ])}
        onPress={() => openScreen('Curve', {curveId: curve.id})}
      />
    );
  }

  return (
    <>
      {curves.length === 0 ? (
        <StateView
          icon={LineChartOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      ) : (
        <List
          numColumns={isWide ? 2 : 1}
          data={sortNaturally(curves, curve => curve.name)}
          keyExtractor={curve => curve.id}
          renderItem={renderCurve}
        />
      )}
      <BottomBar>
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.newCurve)}
          onPress={guardEntitlement(() => openScreen('CurveForm'))}
        />
      </BottomBar>
      {exportedCurve && (
        <CurveExportSheet
          curve={exportedCurve}
          onClose={() => setExportedCurve(null)}
        />
      )}
    </>
  );
}

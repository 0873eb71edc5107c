import LineChartOutlined from '@ant-design/icons-svg/es/asn/LineChartOutlined';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {StateView} from '../../components/states/StateView';
import type {CurvePoint} from '../../domain/curves/records';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useTopBar} from '../../helpers/useTopBar';
import {CurveExportSheet} from './CurveExportSheet';
import {CurveResults} from './CurveResults';
import {describeCurveChannel} from './curveText';
import {messages} from './messages';
import {ReadingSheet} from './ReadingSheet';
import {useCurve} from './useCurve';

export function CurveDetail({curveId}: {curveId: string}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  const {curve, fixtureType} = useCurve(curveId);
  const [isExporting, setIsExporting] = useState(false);
  const [edit, setEdit] = useState<{point?: CurvePoint} | null>(null);
  const editReading = useMemo(
    () => guardEntitlement((point?: CurvePoint) => setEdit({point})),
    [guardEntitlement],
  );

  useTopBar({
    title: curve?.name ?? formatMessage(messages.title),
    subtitle: curve && describeCurveChannel(curve, fixtureType),
    rightButtons: curve && [
      {
        icon: 'edit',
        label: formatMessage(messages.editCurve),
        onPress: () => openScreen('CurveForm', {curveId}),
      },
      {
        icon: 'export',
        label: formatMessage(commonMessages.export),
        isDisabled: curve.points.length === 0,
        onPress: () => setIsExporting(true),
      },
    ],
  });

  if (!curve) {
    return <MissingRecordState />;
  }
  return (
    <>
      {curve.points.length === 0 ? (
        <StateView
          icon={LineChartOutlined}
          title={formatMessage(messages.noReadingsTitle)}
          message={formatMessage(messages.noReadingsMessage)}
        />
      ) : (
        <CurveResults curve={curve} onPressReading={editReading} />
      )}
      <BottomBar>
        <Button
          label={formatMessage(messages.addReading)}
          onPress={editReading}
        />
        <Button
          variant="primary"
          label={formatMessage(messages.takeReadings)}
          onPress={guardEntitlement(() =>
            openScreen('CurveReadings', {curveId}),
          )}
        />
      </BottomBar>
      {edit && (
        <ReadingSheet
          curve={curve}
          point={edit.point}
          onClose={() => setEdit(null)}
        />
      )}
      {isExporting && (
        <CurveExportSheet curve={curve} onClose={() => setIsExporting(false)} />
      )}
    </>
  );
}

import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/forms/Field';
import {Readout} from '../../components/Readout';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getMiredShift} from '../../domain/cct/colorTemperature';
import {NEGLIGIBLE_MIRED_SHIFT} from '../../domain/cct/gelMatches';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {GelMatches} from './GelMatches';
import {KelvinField, readKelvinField} from './kelvinFields';
import {KelvinScale} from './KelvinScale';
import {messages} from './messages';

const BRAND_OPTIONS = (['LEE', 'Rosco'] as const).map(brand => ({
  value: brand,
  label: brand,
}));

function getAdvice(miredShift: number) {
  if (Math.abs(miredShift) < NEGLIGIBLE_MIRED_SHIFT) {
    return messages.noGelNeeded;
  }
  return miredShift < 0 ? messages.cooler : messages.warmer;
}

export function FindGelPanel({onStackChosen}: {onStackChosen: () => void}) {
  const {formatMessage} = useIntl();
  const [{sourceText, targetText, brand}, changeInputs] =
    useCalculatorState('cct');
  const source = readKelvinField(sourceText);
  const target = readKelvinField(targetText);
  const miredShift =
    source.value === null || target.value === null
      ? null
      : getMiredShift(source.value, target.value);

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              <Card>
                <Readout
                  label={formatMessage(messages.shift)}
                  value={
                    miredShift === null ? null : formatSignedNumber(miredShift)
                  }
                  unit={formatMessage(messages.miredUnit)}
                  caption={formatMessage(
                    miredShift === null
                      ? messages.needsBoth
                      : getAdvice(miredShift),
                  )}
                />
                <KelvinScale
                  kelvin={target.value}
                  sourceKelvin={source.value}
                  onChange={kelvin =>
                    changeInputs({targetText: String(kelvin)})
                  }
                />
              </Card>
              <FieldRow>
                <KelvinField
                  label={formatMessage(messages.source)}
                  value={sourceText}
                  error={source.error}
                  onChangeText={text => changeInputs({sourceText: text})}
                />
                <KelvinField
                  label={formatMessage(messages.target)}
                  value={targetText}
                  error={target.error}
                  onChangeText={text => changeInputs({targetText: text})}
                />
              </FieldRow>
            </>
          }
          second={
            <>
              <SegmentedControl
                label={formatMessage(messages.brand)}
                options={BRAND_OPTIONS}
                value={brand}
                onChange={value => changeInputs({brand: value})}
              />
              {source.value !== null && miredShift !== null && (
                <GelMatches
                  sourceKelvin={source.value}
                  miredShift={miredShift}
                  brand={brand}
                  onChoose={gels => {
                    changeInputs({gelIds: gels.map(gel => gel.id)});
                    onStackChosen();
                  }}
                />
              )}
            </>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          icon={SwapOutlined}
          label={formatMessage(messages.swap)}
          onPress={() =>
            changeInputs({sourceText: targetText, targetText: sourceText})
          }
        />
      </BottomBar>
    </>
  );
}

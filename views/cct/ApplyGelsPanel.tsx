import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {GelPicker} from '../../components/gels/GelPicker';
import {GelStack} from '../../components/gels/GelStack';
import {Readout} from '../../components/Readout';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {getResultKelvin, listCorrectionGels} from '../../domain/cct/gelMatches';
import {findGels} from '../../domain/gels/gels';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {describeStack} from './describeStack';
import {KelvinField, readKelvinField} from './kelvinFields';
import {KelvinScale} from './KelvinScale';
import {messages} from './messages';

export function ApplyGelsPanel() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('cct');
  const [isPicking, setIsPicking] = useState(false);
  const source = readKelvinField(inputs.sourceText);
  const gels = findGels(inputs.gelIds);
  const kelvin =
    source.value === null ? null : getResultKelvin(source.value, gels);

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              <Card>
                <Readout
                  label={formatMessage(messages.result)}
                  value={kelvin === null ? null : String(kelvin)}
                  unit="K"
                  caption={describeStack(gels)}
                />
                <KelvinScale kelvin={kelvin} sourceKelvin={source.value} />
              </Card>
              {source.value !== null && kelvin === null && (
                <Banner
                  tone="warning"
                  message={formatMessage(messages.outOfRange)}
                />
              )}
              <KelvinField
                label={formatMessage(messages.source)}
                value={inputs.sourceText}
                error={source.error}
                onChangeText={sourceText => changeInputs({sourceText})}
              />
            </>
          }
          second={
            <Section title={formatMessage(messages.gels)}>
              <GelStack
                gels={gels}
                emptyMessage={formatMessage(messages.noGels)}
                onChange={gelIds => changeInputs({gelIds})}
              />
            </Section>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.addGel)}
          onPress={() => setIsPicking(true)}
        />
      </BottomBar>
      {isPicking && (
        <GelPicker
          title={formatMessage(messages.addGel)}
          gels={listCorrectionGels()}
          onPick={gel => changeInputs({gelIds: [...inputs.gelIds, gel.id]})}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

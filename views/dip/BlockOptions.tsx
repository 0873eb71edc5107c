import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {messages} from './messages';

const SWITCH_COUNTS = [9, 10] as const;

export function BlockOptions() {
  const {formatMessage} = useIntl();
  const [inputs, changeInputs] = useCalculatorState('dip');
  return (
    <>
      <SegmentedControl
        label={formatMessage(messages.switchCount)}
        options={SWITCH_COUNTS.map(count => ({
          value: count,
          label: formatMessage(messages.switches, {count}),
        }))}
        value={inputs.switchCount}
        onChange={switchCount => changeInputs({switchCount})}
      />
      <RowGroup>
        <SwitchRow
          label={formatMessage(messages.upsideDown)}
          description={formatMessage(messages.upsideDownDescription)}
          value={inputs.isUpsideDown}
          onChange={isUpsideDown => changeInputs({isUpsideDown})}
        />
      </RowGroup>
    </>
  );
}

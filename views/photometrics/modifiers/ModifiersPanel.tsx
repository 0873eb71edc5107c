import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Columns} from '../../../components/Columns';
import {GelPicker} from '../../../components/gels/GelPicker';
import {GelStack} from '../../../components/gels/GelStack';
import {ScrollContent} from '../../../components/ScrollContent';
import {Section} from '../../../components/Section';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {selectAvailableModifiers} from '../../../store/calculators/selectors';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {useModifiers} from '../useModifiers';
import {CustomModifierList} from './CustomModifierList';
import {CustomModifierSheet} from './CustomModifierSheet';
import {DimmerFields} from './DimmerFields';
import {StackSummary} from './StackSummary';

export function ModifiersPanel() {
  const {formatMessage} = useIntl();
  const guardAction = useEntitlementGuard();
  const [inputs, changeInputs] = useCalculatorState('modifiers');
  const availableModifiers = useAppSelector(selectAvailableModifiers);
  const {gels} = useModifiers();
  const [openSheet, setOpenSheet] = useState<'picker' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const addModifier = ({id}: {id: string}) =>
    changeInputs({modifierIds: [...inputs.modifierIds, id]});
  const hasDiffusion = gels.some(gel => gel.category === 'diffusion');

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              <StackSummary />
              <Section
                title={formatMessage(messages.stack)}
                footer={
                  hasDiffusion
                    ? formatMessage(messages.diffusionNote)
                    : undefined
                }>
                <GelStack
                  gels={gels}
                  emptyMessage={formatMessage(messages.emptyStack)}
                  onChange={modifierIds => changeInputs({modifierIds})}
                />
              </Section>
            </>
          }
          second={
            <>
              <DimmerFields />
              <CustomModifierList onAdd={addModifier} />
            </>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label={formatMessage(messages.newCustom)}
          onPress={guardAction(() => setOpenSheet('custom'))}
        />
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.addModifier)}
          onPress={() => setOpenSheet('picker')}
        />
      </BottomBar>
      {openSheet === 'picker' && (
        <GelPicker
          title={formatMessage(messages.addModifier)}
          gels={availableModifiers}
          onPick={addModifier}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomModifierSheet onSaved={addModifier} onClose={closeSheet} />
      )}
    </>
  );
}

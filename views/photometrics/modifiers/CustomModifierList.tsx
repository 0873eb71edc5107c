import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {formatStopLoss} from '../../../components/gels/gelText';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useDeleteAction} from '../../../components/sheets/useDeleteAction';
import type {CustomModifier} from '../../../domain/photometrics/records';
import {commonMessages} from '../../../helpers/messages';
import {selectCustomModifiers} from '../../../store/calculators/selectors';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {CustomModifierSheet} from './CustomModifierSheet';

export function CustomModifierList({
  onAdd,
}: {
  onAdd: (modifier: CustomModifier) => void;
}) {
  const {formatMessage} = useIntl();
  const createDeleteAction = useDeleteAction('customModifiers');
  const modifiers = useAppSelector(selectCustomModifiers);
  const [selected, setSelected] = useState<CustomModifier | null>(null);
  const [edited, setEdited] = useState<CustomModifier | null>(null);

  if (modifiers.length === 0) {
    return null;
  }
  return (
    <Section title={formatMessage(messages.customModifiers)}>
      <RowGroup>
        {modifiers.map(modifier => (
          <Row
            key={modifier.id}
            hasChevron
            title={modifier.name}
            value={formatStopLoss(2 ** -modifier.stopLoss)}
            onPress={() => setSelected(modifier)}
          />
        ))}
      </RowGroup>
      {selected && (
        <ActionSheet
          title={selected.name}
          actions={[
            {
              label: formatMessage(messages.addToStack),
              icon: PlusOutlined,
              onPress: () => onAdd(selected),
            },
            {
              label: formatMessage(commonMessages.edit),
              icon: EditOutlined,
              onPress: () => setEdited(selected),
            },
            createDeleteAction(selected),
          ]}
          onClose={() => setSelected(null)}
        />
      )}
      {edited && (
        <CustomModifierSheet
          modifier={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}

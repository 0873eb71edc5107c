import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {FieldRow} from '../../components/forms/Field';
import {FormSwitchRow, FormTextField} from '../../components/forms/formFields';
import {Section} from '../../components/Section';
import {messages} from './messages';

/** The fields of AddressingValues. Children sit right below the address, above the keyboard. */
export function AddressingFields({children}: PropsWithChildren) {
  const {formatMessage} = useIntl();
  return (
    <Section title={formatMessage(messages.addressSection)}>
      <FieldRow>
        <FormTextField
          name="startAddress"
          label={formatMessage(messages.startAddress)}
          hint={formatMessage(messages.addressHint)}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormTextField
          name="step"
          label={formatMessage(messages.step)}
          hint={formatMessage(messages.stepHint)}
          placeholder={formatMessage(messages.stepPlaceholder)}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      {children}
      <RowGroup>
        <FormSwitchRow
          name="wrapsUniverse"
          label={formatMessage(messages.wrapsUniverse)}
          description={formatMessage(messages.wrapsUniverseHint)}
        />
      </RowGroup>
    </Section>
  );
}

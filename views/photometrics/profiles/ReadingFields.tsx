import MinusCircleOutlined from '@ant-design/icons-svg/es/asn/MinusCircleOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {FieldArray, useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/forms/Field';
import {FormTextField} from '../../../components/forms/formFields';
import {IconButton} from '../../../components/IconButton';
import {Section} from '../../../components/Section';
import {spacing} from '../../../helpers/tokens';
import {messages} from '../messages';
import {useUnits} from '../useUnits';
import {EMPTY_READING, type MeterValues} from './meterProfileValues';

export function ReadingFields() {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {readings} = useFormikContext<MeterValues>().values;
  return (
    <FieldArray name="readings">
      {({push, remove}) => (
        <Section
          title={formatMessage(messages.readings)}
          footer={formatMessage(messages.readingsFooter)}>
          {readings.map((_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.fields}>
                <FieldRow>
                  <FormTextField
                    {...units.distanceInputProps}
                    name={`readings[${index}].distance`}
                    label={formatMessage(messages.readingDistance, {
                      number: index + 1,
                    })}
                  />
                  <FormTextField
                    name={`readings[${index}].level`}
                    label={formatMessage(messages.readingLevel, {
                      number: index + 1,
                    })}
                    unit={units.levelSymbol}
                    inputMode="decimal"
                  />
                </FieldRow>
              </View>
              {readings.length > 1 && (
                <IconButton
                  icon={MinusCircleOutlined}
                  color="textMuted"
                  label={formatMessage(messages.removeReading, {
                    number: index + 1,
                  })}
                  onPress={() => remove(index)}
                  style={styles.removeButton}
                />
              )}
            </View>
          ))}
          <Button
            icon={PlusOutlined}
            label={formatMessage(messages.addReading)}
            onPress={() => push(EMPTY_READING)}
          />
        </Section>
      )}
    </FieldArray>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  fields: {flex: 1},
  removeButton: {marginTop: spacing.xl},
});

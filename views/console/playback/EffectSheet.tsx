import {useIntl} from 'react-intl';
import {mixed, object} from 'yup';
import {lookMessages} from '../../../components/console/messages';
import {FieldRow} from '../../../components/forms/Field';
import {
  FormSegmentedField,
  FormTextField,
} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {
  createNameSchema,
  createNumberSchema,
} from '../../../components/forms/schemas';
import {Text} from '../../../components/Text';
import {supportsEffectTarget} from '../../../domain/console/effects';
import {
  EFFECT_TARGETS,
  MAX_CYCLES_PER_MINUTE,
  MIN_CYCLES_PER_MINUTE,
  WAVEFORMS,
  type Effect,
  type EffectTarget,
} from '../../../domain/console/records';
import {
  findFixtures,
  type Rig,
  type RigFixture,
} from '../../../domain/console/Rig';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {intl} from '../../../helpers/intl';
import {commonMessages} from '../../../helpers/messages';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecords} from '../../../store/records/thunks';
import {messages} from '../messages';

function createEffectSchema(fixtures: RigFixture[]) {
  return object({
    name: createNameSchema(),
    target: mixed<EffectTarget>()
      .required()
      .test(
        'supported',
        intl.formatMessage(messages.targetUnsupported),
        target =>
          fixtures.some(({layout}) => supportsEffectTarget(layout, target)),
      ),
    rate: createNumberSchema({
      min: MIN_CYCLES_PER_MINUTE,
      max: MAX_CYCLES_PER_MINUTE,
    }),
    sizePercent: createNumberSchema({min: 0, max: 100}),
    spreadPercent: createNumberSchema({min: 0, max: 100}),
  });
}

interface EffectSheetProps {
  title: string;
  /** It is saved with the changes, and need not be stored yet. */
  effect: Effect;
  rig: Rig;
  onClose: () => void;
}

export function EffectSheet({title, effect, rig, onClose}: EffectSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const createOption = (value: keyof typeof lookMessages) => ({
    value,
    label: formatMessage(lookMessages[value]),
  });
  return (
    <FormSheet
      title={title}
      initialValues={{
        name: effect.name,
        target: effect.target,
        waveform: effect.waveform,
        rate: String(effect.cyclesPerMinute),
        sizePercent: String(Math.round(effect.size * 100)),
        spreadPercent: String(Math.round(effect.spread * 100)),
      }}
      schema={createEffectSchema(findFixtures(rig, effect.patchEntryIds))}
      onSubmit={({
        name,
        target,
        waveform,
        rate,
        sizePercent,
        spreadPercent,
      }) => {
        const changes = {
          name: name.trim(),
          target,
          waveform,
          cyclesPerMinute: parseDecimal(rate)!,
          size: parseDecimal(sizePercent)! / 100,
          spread: parseDecimal(spreadPercent)! / 100,
        };
        dispatch(saveRecords({effects: [{...effect, ...changes}]}));
        onClose();
      }}
      onClose={onClose}>
      <FormTextField
        name="name"
        label={formatMessage(commonMessages.name)}
        selectTextOnFocus
      />
      <FormSegmentedField
        name="target"
        label={formatMessage(messages.target)}
        options={EFFECT_TARGETS.map(createOption)}
      />
      <FormSegmentedField
        name="waveform"
        label={formatMessage(messages.waveform)}
        options={WAVEFORMS.map(createOption)}
      />
      <FormTextField
        name="rate"
        label={formatMessage(messages.rate)}
        unit={formatMessage(messages.rateUnit)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FieldRow>
        <FormTextField
          name="sizePercent"
          label={formatMessage(messages.size)}
          unit="%"
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormTextField
          name="spreadPercent"
          label={formatMessage(messages.spread)}
          unit="%"
          inputMode="decimal"
          selectTextOnFocus
        />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {formatMessage(messages.effectHint)}
      </Text>
    </FormSheet>
  );
}

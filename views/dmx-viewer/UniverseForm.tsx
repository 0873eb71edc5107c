import mapValues from 'lodash-es/mapValues';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {getNumberError} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {
  joinPortAddress,
  MAX_PORT_ADDRESS_PARTS,
  splitPortAddress,
} from '../../domain/artnet/portAddress';
import {
  UNIVERSE_RANGES,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';

const PART_NAMES = ['net', 'subnet', 'universe'] as const;

type PartName = (typeof PART_NAMES)[number];

interface UniverseFormProps {
  target: NetworkUniverse;
  onSubmit: (target: NetworkUniverse) => void;
}

function getPartTexts(portAddress: number) {
  return mapValues(splitPortAddress(portAddress), String);
}

function getPartError(name: PartName, text: string) {
  return getNumberError(text, {
    min: 0,
    max: MAX_PORT_ADDRESS_PARTS[name],
    isInteger: true,
  });
}

/** For Art-Net, the whole number and its three parts follow each other as they are typed. */
export function UniverseForm({
  target: {protocol, universe},
  onSubmit,
}: UniverseFormProps) {
  const {formatMessage} = useIntl();
  const [text, setText] = useState(String(universe));
  const [partTexts, setPartTexts] = useState(getPartTexts(universe));
  const {minimum, maximum} = UNIVERSE_RANGES[protocol];
  const rule = {min: minimum, max: maximum, isInteger: true};
  const partNames = protocol === 'artnet' ? PART_NAMES : [];
  const areValid = (texts: typeof partTexts) =>
    partNames.every(name => !getPartError(name, texts[name]));
  const error = getNumberError(text, rule);
  const isValid = !error && areValid(partTexts);

  function changeText(nextText: string) {
    setText(nextText);
    if (!getNumberError(nextText, rule)) {
      setPartTexts(getPartTexts(Number(nextText)));
    }
  }

  function changePart(name: PartName, partText: string) {
    const nextTexts = {...partTexts, [name]: partText};
    setPartTexts(nextTexts);
    if (areValid(nextTexts)) {
      setText(String(joinPortAddress(mapValues(nextTexts, Number))));
    }
  }

  function submitForm() {
    if (isValid) {
      onSubmit({protocol, universe: Number(text)});
    }
  }

  const inputProps = {
    keyboardType: 'number-pad',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    onSubmitEditing: submitForm,
  } as const;
  return (
    <View style={styles.form}>
      <TextField
        {...inputProps}
        label={formatMessage(messages[`${protocol}Field`])}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {partNames.length > 0 && (
        <View style={styles.parts}>
          {partNames.map(name => (
            <View key={name} style={styles.part}>
              <TextField
                {...inputProps}
                label={formatMessage(messages[name])}
                value={partTexts[name]}
                error={getPartError(name, partTexts[name])}
                onChangeText={partText => changePart(name, partText)}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        variant="primary"
        label={formatMessage(messages.go)}
        isDisabled={!isValid}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md, paddingHorizontal: spacing.lg},
  parts: {flexDirection: 'row', gap: spacing.sm},
  part: {flex: 1},
});

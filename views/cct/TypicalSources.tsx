import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {createThemedStyles} from '../../helpers/theme';
import {PILL_RADIUS} from '../../helpers/tokens';
import {KELVIN_COLORS} from './kelvinColors';
import {messages} from './messages';

const SOURCES = [
  {name: 'candle', kelvin: 1900},
  {name: 'household', kelvin: 2700},
  {name: 'tungsten', kelvin: 3200},
  {name: 'fluorescent', kelvin: 4300},
  {name: 'daylight', kelvin: 5600},
  {name: 'overcast', kelvin: 6500},
] as const;

export function TypicalSources({
  onChoose,
}: {
  onChoose: (kelvin: number) => void;
}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  return (
    <Section title={formatMessage(messages.presets)}>
      <RowGroup>
        {SOURCES.map(({name, kelvin}) => (
          <Row
            key={name}
            title={formatMessage(messages[name])}
            value={formatMessage(messages.kelvinValue, {kelvin})}
            leading={
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: KELVIN_COLORS[kelvin]},
                ]}
              />
            }
            onPress={() => onChoose(kelvin)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  swatch: {
    width: 22,
    height: 22,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

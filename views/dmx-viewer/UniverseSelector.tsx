import MinusOutlined from '@ant-design/icons-svg/es/asn/MinusOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import clamp from 'lodash-es/clamp';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatPortAddress} from '../../domain/artnet/portAddress';
import {
  getNetworkUniverse,
  getShowUniverse,
  PROTOCOL_NAMES,
  UNIVERSE_RANGES,
  type DmxProtocol,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {createThemedStyles} from '../../helpers/theme';
import {CORNER_RADIUS, spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';

const PROTOCOL_OPTIONS = (['sacn', 'artnet'] as const).map(value => ({
  value,
  label: PROTOCOL_NAMES[value],
}));

/** Keeps the selector on one line of a 360 pt screen. */
const MAX_TITLE_FONT_SCALE = 1.2;

interface UniverseSelectorProps {
  target: NetworkUniverse;
  onChange: (target: NetworkUniverse) => void;
  onChoose: () => void;
}

export function UniverseSelector({
  target,
  onChange,
  onChoose,
}: UniverseSelectorProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const {protocol, universe} = target;
  const showUniverse = getShowUniverse(target, firstArtNetUniverse);

  /** Stays on the same universe of the show. */
  function changeProtocol(nextProtocol: DmxProtocol) {
    const {minimum, maximum} = UNIVERSE_RANGES[nextProtocol];
    const next = getNetworkUniverse(
      nextProtocol,
      showUniverse,
      firstArtNetUniverse,
    );
    onChange({...next, universe: clamp(next.universe, minimum, maximum)});
  }

  return (
    <View style={styles.selector}>
      <View style={styles.protocol}>
        <SegmentedControl
          label={formatMessage(messages.protocol)}
          options={PROTOCOL_OPTIONS}
          value={protocol}
          onChange={changeProtocol}
        />
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusOutlined}
          label={formatMessage(messages.previousUniverse)}
          isDisabled={universe <= UNIVERSE_RANGES[protocol].minimum}
          onPress={() => onChange({protocol, universe: universe - 1})}
        />
        <Touchable
          accessibilityHint={formatMessage(messages.chooseUniverse)}
          onPress={onChoose}
          style={styles.value}>
          <Text
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {formatMessage(messages[`${protocol}Title`], {universe})}
          </Text>
          {protocol === 'artnet' && (
            <Text
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.detail}>
              {formatPortAddress(universe)}
              {showUniverse > 0 &&
                ` · ${formatMessage(messages.sacnTitle, {universe: showUniverse})}`}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon={PlusOutlined}
          label={formatMessage(messages.nextUniverse)}
          isDisabled={universe >= UNIVERSE_RANGES[protocol].maximum}
          onPress={() => onChange({protocol, universe: universe + 1})}
        />
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  selector: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  protocol: {flexGrow: 1},
  stepper: {
    flexGrow: 6,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  value: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  detail: {fontSize: 11},
}));

import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {useColors} from '../../helpers/theme';
import {applyOpacity, CORNER_RADIUS, spacing} from '../../helpers/tokens';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {selectOutputSettings} from '../../store/console/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {StatusDot} from '../Badge';
import {SwitchIndicator} from '../forms/SwitchRow';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {ConflictSheet} from './ConflictSheet';
import {messages} from './messages';
import {OutputNotes} from './OutputNotes';
import {OutputSettingsSheet} from './OutputSettingsSheet';
import {describeOutput, describePhase} from './outputText';
import {MAX_CAPTION_SCALE, MAX_TITLE_SCALE} from './textScale';
import {useEngineValue} from './useEngineValue';
import {useStartOutput} from './useStartOutput';

const PHASE_TONES = {
  off: undefined,
  listening: 'warning',
  live: 'danger',
} as const;

/** The only switch that starts output. It shows what is sent, and opens the settings. */
export function OutputBar({live}: {live: LiveConsole}) {
  const {engine, output} = live;
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const colors = useColors();
  const guardEntitlement = useEntitlementGuard();
  const startOutput = guardEntitlement(useStartOutput(output));
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const {phase, conflicts, liveUniverses} = useObservable(output.status);
  const settings = useAppSelector(selectOutputSettings);
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const title = useEngineValue(engine, ({state}) =>
    describePhase(phase, state),
  );
  const description = useEngineValue(engine, () =>
    describeOutput(
      settings,
      liveUniverses.length > 0 ? liveUniverses : engine.listTouchedUniverses(),
      firstArtNetUniverse,
    ),
  );
  const isOn = phase !== 'off';
  const tone = PHASE_TONES[phase];

  const toneStyle = {
    borderColor: colors[tone ?? 'surface'],
    backgroundColor: tone ? applyOpacity(colors[tone]) : colors.surface,
  };

  function toggleOutput() {
    haptics.play('warning');
    if (isOn) {
      output.stop();
    } else {
      startOutput();
    }
  }

  return (
    <View style={[styles.bar, toneStyle]}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={formatMessage(messages.settings)}
          onPress={() => setIsEditingSettings(true)}
          style={styles.summary}>
          <View style={styles.title}>
            <StatusDot color={tone ?? 'textMuted'} />
            <Text
              aria-live="polite"
              variant="rowTitle"
              color={tone}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.titleText}>
              {title}
            </Text>
          </View>
          <Text
            variant="caption"
            color={isOn ? 'text' : 'textMuted'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {description}
          </Text>
        </Touchable>
        <Touchable
          role="switch"
          aria-label={formatMessage(messages.output)}
          aria-checked={isOn}
          onPress={toggleOutput}
          style={styles.toggle}>
          <SwitchIndicator isOn={isOn} onColor={tone} />
        </Touchable>
      </View>
      <OutputNotes live={live} />
      {isEditingSettings && (
        <OutputSettingsSheet
          output={output}
          onClose={() => setIsEditingSettings(false)}
        />
      )}
      {conflicts.length > 0 && (
        <ConflictSheet output={output} conflicts={conflicts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderWidth: 1.5, borderRadius: CORNER_RADIUS},
  row: {flexDirection: 'row'},
  summary: {flex: 1, gap: 2, paddingVertical: 10, paddingLeft: spacing.md},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6},
  titleText: {flexShrink: 1},
  toggle: {justifyContent: 'center', paddingHorizontal: spacing.md},
});

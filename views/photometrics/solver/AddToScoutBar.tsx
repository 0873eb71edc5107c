import compact from 'lodash-es/compact';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {getGelTitle} from '../../../domain/gels/gels';
import {getCandela} from '../../../domain/photometrics/illuminance';
import {getProfileTitle} from '../../../domain/photometrics/profiles';
import type {TabReference} from '../../../domain/scout/scouts';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {useAppDispatch} from '../../../store/hooks';
import {addBlock} from '../../../store/scouts/blockThunks';
import {describeBasis} from '../describeBasis';
import {formatCandela, formatStop} from '../figureText';
import {messages} from '../messages';
import {useExposure} from '../useExposure';
import {useModifiers} from '../useModifiers';
import {useUnits} from '../useUnits';
import {useSolver} from './useSolver';

/** Returns the solver's result and its conditions as a scout note, or null while a field is invalid. */
function useExposureNote(): string | null {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const [{unknown}] = useCalculatorState('solver');
  const {profile, solution} = useSolver();
  const {gels, dimmer} = useModifiers();
  const {exposure} = useExposure();
  if (!solution || !exposure) {
    return null;
  }
  const {output, lux, distanceMeters, incidenceDeg} = solution;
  const basis = describeBasis(output, distanceMeters, units);
  const items = compact([
    profile && unknown !== 'intensity'
      ? getProfileTitle(profile)
      : formatCandela(getCandela(output)),
    gels.length > 0 &&
      formatMessage(messages.noteModifiers, {
        names: gels.map(getGelTitle).join(', '),
      }),
    dimmer.value !== 100 &&
      formatMessage(messages.noteDimmer, {level: dimmer.value}),
    incidenceDeg > 0 && formatMessage(messages.noteIncidence, {incidenceDeg}),
    formatMessage(messages.levelAt, {
      level: units.formatIlluminance(lux),
      distance: units.formatDistance(distanceMeters),
    }),
    formatMessage(messages.noteStop, {
      ...exposure,
      stop: formatStop(lux, exposure),
    }),
    !basis.isReliable && basis.text,
  ]);
  return [
    `# ${formatMessage(messages.noteTitle)}`,
    ...items.map(item => `• ${item}`),
  ].join('\n');
}

export function AddToScoutBar({scoutTab}: {scoutTab: TabReference}) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const guardEntitlement = useEntitlementGuard();
  const body = useExposureNote();

  function addNote() {
    if (body) {
      dispatch(addBlock(scoutTab, {kind: 'text', body}));
      closeScreen();
    }
  }

  return (
    <BottomBar>
      <Button
        variant="primary"
        label={formatMessage(messages.addToScout)}
        isDisabled={!body}
        onPress={guardEntitlement(addNote)}
      />
    </BottomBar>
  );
}

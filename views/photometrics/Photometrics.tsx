import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {ModeBar} from '../../components/ModeBar';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {profileChosen} from '../../store/calculators/slice';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';
import {ModifiersPanel} from './modifiers/ModifiersPanel';
import {ProfilesPanel} from './profiles/ProfilesPanel';
import {AddToScoutBar} from './solver/AddToScoutBar';
import {SolverPanel} from './solver/SolverPanel';

const SECTIONS = ['solver', 'profiles', 'modifiers'] as const;

export function Photometrics({
  fixtureTypeId,
  scoutTab,
}: ScreenProps['Photometrics']) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('solver');
  useTopBar({title: formatMessage(messages.title)});

  useEffect(() => {
    if (fixtureTypeId) {
      dispatch(profileChosen(fixtureTypeId));
    }
  }, [dispatch, fixtureTypeId]);

  return (
    <>
      <ModeBar
        label={formatMessage(messages.section)}
        options={SECTIONS.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'solver' && (
        <SolverPanel onOpenModifiers={() => setSection('modifiers')} />
      )}
      {section === 'solver' && scoutTab && (
        <AddToScoutBar scoutTab={scoutTab} />
      )}
      {section === 'profiles' && (
        <ProfilesPanel onProfileChosen={() => setSection('solver')} />
      )}
      {section === 'modifiers' && <ModifiersPanel />}
    </>
  );
}

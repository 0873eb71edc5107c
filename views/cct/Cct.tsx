import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ModeBar} from '../../components/ModeBar';
import {useTopBar} from '../../helpers/useTopBar';
import {ApplyGelsPanel} from './ApplyGelsPanel';
import {ConvertPanel} from './ConvertPanel';
import {FindGelPanel} from './FindGelPanel';
import {messages} from './messages';

const MODES = ['convert', 'findGel', 'applyGels'] as const;

export function Cct() {
  const {formatMessage} = useIntl();
  const [mode, setMode] = useState<(typeof MODES)[number]>('convert');
  useTopBar({title: formatMessage(messages.title)});
  return (
    <>
      <ModeBar
        label={formatMessage(messages.mode)}
        options={MODES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'convert' && <ConvertPanel />}
      {mode === 'findGel' && (
        <FindGelPanel onStackChosen={() => setMode('applyGels')} />
      )}
      {mode === 'applyGels' && <ApplyGelsPanel />}
    </>
  );
}

import {ValueRow} from '../../components/Row';
import type {SessionSnapshot} from '../../domain/timecode/SessionSnapshot';
import {useSessionValue} from './sessionContext';

interface LiveRowProps {
  label: string;
  selectText: (snapshot: SessionSnapshot) => string | null;
}

export function LiveRow({label, selectText}: LiveRowProps) {
  return <ValueRow label={label} value={useSessionValue(selectText) ?? '—'} />;
}

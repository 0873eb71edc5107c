import {useIntl} from 'react-intl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {paperChosen, selectPaperName} from '../../store/paperwork/slice';
import {SegmentedControl} from '../SegmentedControl';
import {messages} from './messages';

const PAPER_NAMES = ['A4', 'Letter'] as const;

/** Sets the paper that selectPaperName returns. */
export function PaperControl() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={formatMessage(messages.paper)}
      options={PAPER_NAMES.map(name => ({value: name, label: name}))}
      value={useAppSelector(selectPaperName)}
      onChange={name => dispatch(paperChosen(name))}
    />
  );
}

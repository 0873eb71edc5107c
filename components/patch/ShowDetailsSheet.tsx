import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import type {Show} from '../../domain/patch/records';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {FormTextField} from '../forms/formFields';
import {FormSheet} from '../forms/FormSheet';
import {showMessages} from './showMessages';

const DETAIL_FIELDS = ['venue', 'designer', 'revision'] as const;

export function ShowDetailsSheet({
  show,
  onClose,
}: {
  show: Show;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <FormSheet
      title={formatMessage(showMessages.details)}
      initialValues={pick(show, DETAIL_FIELDS)}
      schema={object()}
      onSubmit={values => {
        dispatch(
          updateRecord(
            'shows',
            show.id,
            mapValues(values, text => text.trim()),
          ),
        );
        onClose();
      }}
      onClose={onClose}>
      {DETAIL_FIELDS.map(name => (
        <FormTextField
          key={name}
          name={name}
          label={formatMessage(showMessages[name])}
        />
      ))}
    </FormSheet>
  );
}

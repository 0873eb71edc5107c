import {useField} from 'formik';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {FormTextField} from '../../components/forms/formFields';
import {FormSheet} from '../../components/forms/FormSheet';
import {createNameSchema} from '../../components/forms/schemas';
import type {FileItem} from '../../domain/files/records';
import {getUrlHost, parseWebUrl} from '../../domain/files/webUrls';
import {intl} from '../../helpers/intl';
import {commonMessages} from '../../helpers/messages';
import {CategoryField} from './CategoryField';
import {messages} from './messages';

interface FileItemSheetProps {
  title: string;
  /** Absent for a new link. */
  item?: FileItem;
  onSubmit: (fields: Pick<FileItem, 'name' | 'url' | 'category'>) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

function createSchema(isLink: boolean) {
  return object({
    url: string().test(
      'url',
      intl.formatMessage(messages.urlInvalid),
      text => !isLink || parseWebUrl(text ?? '') !== null,
    ),
    name: isLink ? createNameSchema().notRequired() : createNameSchema(),
  });
}

export function FileItemSheet({
  title,
  item,
  onSubmit,
  onClose,
}: FileItemSheetProps) {
  const {formatMessage} = useIntl();
  const isLink = !item || item.kind === 'link';
  return (
    <FormSheet
      title={title}
      initialValues={{
        url: item?.url ?? '',
        name: item?.name ?? '',
        category: item?.category ?? '',
      }}
      schema={createSchema(isLink)}
      onClose={onClose}
      onSubmit={values => {
        const url = parseWebUrl(values.url);
        onClose();
        onSubmit({
          url,
          name: values.name.trim() || getUrlHost(url!),
          category: values.category.trim(),
        });
      }}>
      {isLink && (
        <FormTextField
          name="url"
          label={formatMessage(messages.url)}
          placeholder={formatMessage(messages.urlPlaceholder)}
          inputMode="url"
          autoCapitalize="none"
          autoFocus={!item}
        />
      )}
      <FormTextField
        name="name"
        label={formatMessage(commonMessages.name)}
        placeholder={isLink ? formatMessage(messages.optional) : undefined}
      />
      <FormCategoryField />
    </FormSheet>
  );
}

function FormCategoryField() {
  const [{value}, , {setValue}] = useField<string>('category');
  return <CategoryField value={value} onChange={setValue} />;
}

import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import compact from 'lodash-es/compact';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {
  LIST_FIELDS,
  type ColumnMapping,
  type ListField,
} from '../../formats/patch-list/columns';
import {listColumnExamples} from '../../formats/patch-list/readListRows';
import type {Table} from '../../formats/patch-list/Table';
import {useIsLargeText} from '../../helpers/theme';
import {fieldNames, messages} from './messages';

interface ColumnMapperProps {
  table: Table;
  mapping: ColumnMapping;
  onChange: (field: ListField, columnIndex: number | undefined) => void;
}

interface ColumnChoice {
  /** Undefined for the choice of no column. */
  index?: number;
  heading: string;
  examples?: string;
}

export function ColumnMapper({table, mapping, onChange}: ColumnMapperProps) {
  const {formatMessage} = useIntl();
  const isLargeText = useIsLargeText();
  const [editedField, setEditedField] = useState<ListField | null>(null);
  const choices = useMemo(
    (): ColumnChoice[] => [
      {heading: formatMessage(messages.notImported)},
      ...table.headings.map((heading, index) => ({
        index,
        heading:
          heading ||
          formatMessage(messages.numberedColumn, {number: index + 1}),
        examples: listColumnExamples(table, index).join(', '),
      })),
    ],
    [formatMessage, table],
  );

  return (
    <>
      <Text variant="caption" color="textMuted">
        {formatMessage(messages.columnsHint)}
      </Text>
      <RowGroup>
        {LIST_FIELDS.map(field => {
          const choice = choices.find(({index}) => index === mapping[field])!;
          return (
            <Row
              key={field}
              hasChevron
              title={formatMessage(fieldNames[field])}
              titleColor={choice.index === undefined ? 'textMuted' : 'text'}
              subtitle={
                isLargeText
                  ? compact([choice.heading, choice.examples]).join(': ')
                  : choice.examples
              }
              value={isLargeText ? undefined : choice.heading}
              onPress={() => setEditedField(field)}
            />
          );
        })}
      </RowGroup>
      {editedField && (
        <Sheet
          isFullHeight
          title={formatMessage(fieldNames[editedField])}
          onClose={() => setEditedField(null)}>
          <List
            data={choices}
            renderItem={({item}) => (
              <Row
                title={item.heading}
                subtitle={item.examples}
                isSelected={item.index === mapping[editedField]}
                trailing={
                  item.index === mapping[editedField] && (
                    <Icon icon={CheckOutlined} size={18} color="accent" />
                  )
                }
                onPress={() => {
                  setEditedField(null);
                  onChange(editedField, item.index);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {ColumnMapping} from '../../formats/patch-list/columns';
import type {PatchList} from '../../formats/patch-list/readListRows';
import {formatNames} from './formatNames';
import {messages} from './messages';

/** Says what the current columns would leave out. */
export function ListNotices({
  list: {rows, skippedRowNumbers},
  mapping,
}: {
  list: PatchList;
  mapping: ColumnMapping;
}) {
  const {formatMessage} = useIntl();
  const invalidRows = rows.filter(row => row.invalidAddress !== null);
  return (
    <>
      {mapping.address === undefined && (
        <Banner
          tone="warning"
          title={formatMessage(messages.noAddressTitle)}
          message={formatMessage(messages.noAddress)}
        />
      )}
      {invalidRows.length > 0 && (
        <Banner
          tone="warning"
          title={formatMessage(messages.invalidAddressesTitle, {
            count: invalidRows.length,
          })}
          message={formatMessage(messages.invalidAddresses, {
            rowNumber: invalidRows[0].rowNumber,
            text: invalidRows[0].invalidAddress,
          })}
        />
      )}
      {skippedRowNumbers.length > 0 && (
        <Banner
          tone="data"
          message={formatMessage(messages.skippedRows, {
            count: skippedRowNumbers.length,
            rowNumbers: formatNames(skippedRowNumbers),
          })}
        />
      )}
    </>
  );
}

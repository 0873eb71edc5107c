import xor from 'lodash-es/xor';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {RowGroup} from '../../components/Card';
import {
  MIME_TYPES,
  type ExportFormat,
} from '../../components/export/ExportFormat';
import {ExportSheet} from '../../components/export/ExportSheet';
import {PaperControl} from '../../components/export/PaperControl';
import {CheckMark} from '../../components/forms/CheckMark';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Scout} from '../../domain/scout/records';
import {CONTROL_HEIGHT, spacing} from '../../helpers/tokens';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {exportScoutPdf} from '../../store/scouts/exportScoutPdf';
import {selectTabContents} from '../../store/scouts/selectors';
import {messages} from './messages';

export function ScoutExportSheet({
  scout,
  onClose,
}: {
  scout: Scout;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const contents = useAppSelector(state => selectTabContents(state, scout.id));
  const [tabIds, setTabIds] = useState(() =>
    contents.filter(({blocks}) => blocks.length > 0).map(({tab}) => tab.id),
  );
  const [includesSun, setIncludesSun] = useState(true);

  const format: ExportFormat = {
    label: formatMessage(messages.exportFormat),
    fileName: `${scout.title} ${scout.date}.pdf`,
    mimeType: MIME_TYPES.pdf,
    write: (path, task) =>
      dispatch(exportScoutPdf({scout, tabIds, includesSun}, path, task)),
  };

  return (
    <ExportSheet
      title={formatMessage(messages.exportPdf)}
      formats={[format]}
      category={formatMessage(messages.exportCategory)}
      onClose={onClose}>
      <Section title={formatMessage(messages.exportTabs)}>
        <RowGroup>
          {contents.map(({tab, blocks}) => (
            <Touchable
              key={tab.id}
              role="checkbox"
              aria-label={tab.name}
              aria-checked={tabIds.includes(tab.id)}
              disabled={blocks.length === 0}
              onPress={() => setTabIds(xor(tabIds, [tab.id]))}
              style={styles.tab}>
              <CheckMark isChecked={tabIds.includes(tab.id)} />
              <Text variant="rowTitle" numberOfLines={1} style={styles.tabName}>
                {tab.name}
              </Text>
              <Text color="textMuted">
                {formatMessage(messages.itemCount, {count: blocks.length})}
              </Text>
            </Touchable>
          ))}
        </RowGroup>
      </Section>
      {scout.coordinates && (
        <RowGroup>
          <SwitchRow
            label={formatMessage(messages.exportSun)}
            value={includesSun}
            onChange={setIncludesSun}
          />
        </RowGroup>
      )}
      <PaperControl />
    </ExportSheet>
  );
}

const styles = StyleSheet.create({
  tab: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tabName: {flex: 1},
});

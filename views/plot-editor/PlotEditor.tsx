import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {Sheet} from '../../components/sheets/Sheet';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import type {Plot} from '../../domain/plot/records';
import {createThemedStyles, useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppSelector} from '../../store/hooks';
import {selectRecord} from '../../store/records/selectors';
import {Canvas} from './canvas/Canvas';
import {EditorToolBar} from './EditorToolBar';
import {PlotExportSheet} from './export/PlotExportSheet';
import {LayerList} from './layers/LayerList';
import {messages} from './messages';
import {TOOLS} from './tools';
import {Hint} from './tools/Hint';
import {useEditor} from './useEditor';
import {useEditorTopBar} from './useEditorTopBar';

const SIDE_PANEL_WIDTH = 320;
const PANEL_RADIUS = 20;

export function PlotEditor({plotId}: {plotId: string}) {
  const plot = useAppSelector(state => selectRecord(state, 'plots', plotId));
  return plot ? <OpenPlot plot={plot} /> : <MissingPlot />;
}

function MissingPlot() {
  useTopBar({title: useIntl().formatMessage(messages.plot)});
  return <MissingRecordState />;
}

function OpenPlot({plot}: {plot: Plot}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const editor = useEditor(plot);
  const [sheet, setSheet] = useState<'layers' | 'export' | null>(null);
  const closeSheet = () => setSheet(null);
  const {Tool} = TOOLS[editor.toolName];
  useEditorTopBar(editor, setSheet);

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      {sheet === 'export' && (
        <PlotExportSheet editor={editor} onClose={closeSheet} />
      )}
      {isWide && <EditorToolBar editor={editor} />}
      <Canvas editor={editor} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.panel, isWide ? styles.sidePanel : styles.bottomPanel]}>
        <View style={[styles.tool, isWide && styles.wideTool]}>
          <Tool editor={editor} />
        </View>
        {isWide && <LayerList editor={editor} hasHeading />}
      </ScrollView>
      {!isWide && <EditorToolBar editor={editor} />}
      {sheet === 'layers' && (
        <Sheet title={formatMessage(messages.layers)} onClose={closeSheet}>
          <Hint text={formatMessage(messages.layersHint)} />
          <LayerList editor={editor} />
        </Sheet>
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  panel: {flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface},
  sidePanel: {width: SIDE_PANEL_WIDTH},
  bottomPanel: {
    maxHeight: '56%',
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  tool: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wideTool: {paddingTop: spacing.lg},
}));

import ExpandOutlined from '@ant-design/icons-svg/es/asn/ExpandOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {isToScale} from '../../../domain/plot/scale';
import {createThemedStyles} from '../../../helpers/theme';
import {PILL_RADIUS, spacing} from '../../../helpers/tokens';
import {useObservable} from '../../../helpers/useObservable';
import {messages} from '../messages';
import type {DrawingProps} from './Drawing';
import {ScaleBar} from './ScaleBar';

const EMPTY_MESSAGES = {
  lighting: messages.emptyMessage,
  network: messages.emptyNetworkMessage,
  power: messages.emptyPowerMessage,
};

/** At the top of the canvas, where the finger does not cover it. */
function Readout({dragPreview}: Pick<DrawingProps, 'dragPreview'>) {
  const styles = useThemedStyles();
  const readout = useObservable(dragPreview)?.readout;
  return readout ? (
    <View style={styles.readout}>
      <Text variant="rowTitle" color="onAccentFill">
        {readout}
      </Text>
    </View>
  ) : null;
}

/** What floats over the canvas. */
export function CanvasControls({editor, dragPreview}: DrawingProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {plot, camera, toolName} = editor;
  return (
    <>
      {plot.elements.length === 0 &&
        !plot.background &&
        toolName === 'select' && (
          <View style={[StyleSheet.absoluteFill, styles.emptyHint]}>
            <Text variant="title">{formatMessage(messages.emptyTitle)}</Text>
            <Text
              variant="paragraph"
              color="textMuted"
              style={styles.emptyText}>
              {formatMessage(EMPTY_MESSAGES[plot.kind])}
            </Text>
          </View>
        )}
      <Readout dragPreview={dragPreview} />
      {(plot.kind !== 'network' || isToScale(plot)) && (
        <ScaleBar editor={editor} />
      )}
      <IconButton
        icon={ExpandOutlined}
        label={formatMessage(messages.zoomToFit)}
        onPress={() => camera.fitBounds()}
        style={styles.fitButton}
      />
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  emptyHint: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  emptyText: {maxWidth: 280, textAlign: 'center'},
  readout: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
  fitButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: PILL_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '../../../components/Text';
import {isToScale} from '../../../domain/plot/scale';
import {formatLength} from '../../../domain/units/length';
import {chooseRoundLength} from '../../../domain/units/roundLength';
import {createThemedStyles} from '../../../helpers/theme';
import {applyOpacity, spacing} from '../../../helpers/tokens';
import type {EditorProps} from '../Editor';
import {messages} from '../messages';

const MIN_BAR_WIDTH = 44;

export function ScaleBar({
  editor: {plot, context, scene, camera},
}: EditorProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {liveViewport, viewport} = camera;
  const meters = chooseRoundLength(
    (MIN_BAR_WIDTH / viewport.zoom) * scene.metersPerUnit,
    context.lengthUnit,
  );
  const lengthUnits = meters / scene.metersPerUnit;
  const widthStyle = useAnimatedStyle(() => ({
    width: lengthUnits * liveViewport.get().zoom,
  }));
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textMuted">
        {isToScale(plot)
          ? formatLength(meters, context.lengthUnit)
          : formatMessage(messages.notToScale)}
      </Text>
      {isToScale(plot) && <Animated.View style={[styles.bar, widthStyle]} />}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    padding: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.background, 0.8),
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
}));

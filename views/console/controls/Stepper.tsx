import LeftOutlined from '@ant-design/icons-svg/es/asn/LeftOutlined';
import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {
  MAX_CAPTION_SCALE,
  MAX_TITLE_SCALE,
} from '../../../components/output/textScale';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../helpers/theme';
import {CORNER_RADIUS, spacing} from '../../../helpers/tokens';

interface StepperProps {
  title: string;
  subtitle: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  onPress: () => void;
}

/** The current item between Previous and Next. */
export function Stepper({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
  onPress,
}: StepperProps) {
  const styles = useThemedStyles();
  return (
    <View style={styles.card}>
      <IconButton
        icon={LeftOutlined}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Touchable onPress={() => onPress()} style={styles.texts}>
        <Text
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          {subtitle}
        </Text>
      </Touchable>
      <IconButton
        icon={RightOutlined}
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
}));

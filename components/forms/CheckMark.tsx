import CheckOutlined from '@ant-design/icons-svg/es/asn/CheckOutlined';
import {View} from 'react-native';
import {createThemedStyles} from '../../helpers/theme';
import {Icon} from '../icons/Icon';

/** The drawing of a checkbox. Its parent takes the press and the role. */
export function CheckMark({isChecked}: {isChecked: boolean}) {
  const styles = useThemedStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && (
        <Icon icon={CheckOutlined} size={15} color="onAccentFill" />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedBox: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));

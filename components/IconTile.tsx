import {StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {applyOpacity, type ColorName} from '../helpers/tokens';
import {Icon} from './icons/Icon';
import type {IconDefinition} from './icons/iconShape';

/** A row's leading icon on a tinted square. */
export function IconTile({
  icon,
  color = 'textMuted',
}: {
  icon: IconDefinition;
  color?: ColorName;
}) {
  const backgroundColor = applyOpacity(useColors()[color]);
  return (
    <View style={[iconTileStyles.tile, {backgroundColor}]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

export const iconTileStyles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});

import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';
import type {ColorName} from '../../helpers/tokens';
import {getIconShape, type IconDefinition} from './iconShape';

interface IconProps {
  /** Import it by path: `@ant-design/icons-svg/es/asn/BulbOutlined`. */
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

export function Icon({icon, size = 22, color = 'text'}: IconProps) {
  const colors = useColors();
  const {viewBox, fillRule, paths} = getIconShape(icon);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={viewBox}
      style={{minWidth: size}}>
      {paths.map(path => (
        <Path key={path} d={path} fill={colors[color]} fillRule={fillRule} />
      ))}
    </Svg>
  );
}

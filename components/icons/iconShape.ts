import type {IconDefinition} from '@ant-design/icons-svg/es/types';

export type {IconDefinition};

interface IconShape {
  viewBox: string;
  fillRule: 'evenodd' | 'nonzero';
  paths: string[];
}

export function getIconShape({name, icon}: IconDefinition): IconShape {
  if (typeof icon === 'function') {
    throw new TypeError(
      `icon must be outlined or filled, got the two-tone icon ${name}`,
    );
  }
  return {
    viewBox: icon.attrs.viewBox,
    fillRule: icon.attrs['fill-rule'] === 'evenodd' ? 'evenodd' : 'nonzero',
    paths: (icon.children ?? [])
      .filter(child => child.tag === 'path')
      .map(child => child.attrs.d),
  };
}

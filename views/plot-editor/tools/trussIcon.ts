import type {IconDefinition} from '../../../components/icons/iconShape';

const OUTLINE = 'M64 290H960V734H64z';
const BAYS =
  'M134 360H262L134 600zM300 420L428 664H172zM346 360H678L512 620zM724 420L852 664H596zM762 360H890V600z';

/** Drawn to match the line weight of the icon set, which has no truss. */
export const TRUSS_ICON: IconDefinition = {
  name: 'truss',
  theme: 'outlined',
  icon: {
    tag: 'svg',
    attrs: {viewBox: '64 64 896 896', 'fill-rule': 'evenodd'},
    children: [{tag: 'path', attrs: {d: OUTLINE + BAYS}}],
  },
};

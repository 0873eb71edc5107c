import type {NetworkUniverse} from '../../domain/network/universes';
import type {Viewer} from '../../domain/network/viewer/Viewer';

export type ViewerMode = 'channels' | 'fixtures' | 'flicker';
export type SheetName = 'menu' | 'universes' | 'sources' | 'flickerLog';

/** The screen's state, and the ways in which its parts change it. */
export interface ViewerControls {
  viewer: Viewer;
  mode: ViewerMode;
  onChangeMode: (mode: ViewerMode) => void;
  onChangeUniverse: (universe: NetworkUniverse) => void;
  onOpenSheet: (sheetName: SheetName) => void;
}

export interface SlotSelection {
  viewer: Viewer;
  selectedIndex: number | null;
  /** Stable between renders. */
  onSelectSlot: (slotIndex: number) => void;
}

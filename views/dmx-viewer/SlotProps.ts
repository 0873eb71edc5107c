import type {Viewer} from '../../domain/network/viewer/Viewer';

export interface SlotProps {
  viewer: Viewer;
  slotIndex: number;
}

import type {NoProps} from './NoProps';

export interface ConsoleScreenProps {
  Console: {patchEntryId?: string};
  Curves: NoProps;
}

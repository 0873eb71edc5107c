import type {CalculatorsScreenProps} from './calculators';
import type {ConsoleScreenProps} from './console';
import type {FilesScreenProps} from './files';
import type {FixturesScreenProps} from './fixtures';
import type {HomeScreenProps} from './home';
import type {ImportsScreenProps} from './imports';
import type {NetworkScreenProps} from './network';
import type {PlotsScreenProps} from './plots';
import type {ScoutsScreenProps} from './scouts';
import type {ShowsScreenProps} from './shows';

/** The props of every screen, by screen name. They hold ids, never records or callbacks. */
export type ScreenProps = CalculatorsScreenProps &
  ConsoleScreenProps &
  FilesScreenProps &
  FixturesScreenProps &
  HomeScreenProps &
  ImportsScreenProps &
  NetworkScreenProps &
  PlotsScreenProps &
  ScoutsScreenProps &
  ShowsScreenProps;

export type ScreenName = keyof ScreenProps;

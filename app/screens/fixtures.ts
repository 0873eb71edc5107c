import type {FixturesScreenProps} from '../../services/screens/fixtures';
import {CustomFixture} from '../../views/fixtures/custom/CustomFixture';
import {FixtureDetail} from '../../views/fixtures/detail/FixtureDetail';
import {Fixtures} from '../../views/fixtures/Fixtures';
import {GdtfAccount} from '../../views/fixtures/share/GdtfAccount';
import {ShareFixture} from '../../views/fixtures/share/ShareFixture';
import {ShareSearch} from '../../views/fixtures/share/ShareSearch';
import type {ScreenList} from './ScreenList';

export const fixturesScreens: ScreenList<FixturesScreenProps> = {
  Fixtures: {getComponent: () => Fixtures},
  FixtureDetail: {getComponent: () => FixtureDetail},
  GdtfAccount: {getComponent: () => GdtfAccount},
  ShareFixture: {getComponent: () => ShareFixture},
  ShareSearch: {getComponent: () => ShareSearch},
  CustomFixture: {getComponent: () => CustomFixture, isModal: true},
};

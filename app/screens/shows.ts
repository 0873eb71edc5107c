import type {ShowsScreenProps} from '../../services/screens/shows';
import {FixtureCard} from '../../views/fixture-card/FixtureCard';
import {EditFixture} from '../../views/patch-form/EditFixture';
import {PatchFixtures} from '../../views/patch-form/PatchFixtures';
import {Readdress} from '../../views/patch-form/Readdress';
import {PdfPreview} from '../../views/pdf-preview/PdfPreview';
import {Show} from '../../views/show/Show';
import {Shows} from '../../views/shows/Shows';
import type {ScreenList} from './ScreenList';

export const showsScreens: ScreenList<ShowsScreenProps> = {
  Shows: {getComponent: () => Shows},
  Show: {getComponent: () => Show},
  FixtureCard: {getComponent: () => FixtureCard},
  PatchFixtures: {getComponent: () => PatchFixtures, isModal: true},
  EditFixture: {getComponent: () => EditFixture, isModal: true},
  Readdress: {getComponent: () => Readdress, isModal: true},
  PdfPreview: {getComponent: () => PdfPreview},
};

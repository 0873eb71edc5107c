import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('scouts', {
  title: 'Scouts',
  search: 'Search scouts',
  newScout: 'New scout',
  emptyTitle: 'Scout your first location',
  emptyMessage:
    'Take photos, mark them up and talk through each room. Then send the crew one PDF.',
  photoCount: '{count, plural, one {# photo} other {# photos}}',
  details: 'Scout details',
  editDetails: 'Edit details',
  titleField: 'Title',
  titlePlaceholder: 'Mill Street Loft',
  location: 'Location',
  locationPlaceholder: 'Address or venue',
  date: 'Date',
  dateInvalid: 'Enter a date, such as 9 Jan 2027 or 9/1/27',
  chooseDate: 'Choose a date',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  firstTab: 'Notes',
  exportPdf: 'Export PDF',
  exportFormat: 'PDF',
  exportCategory: 'Scouts',
  exportTabs: 'Tabs to include',
  exportSun: 'Sun times and bearings',
  itemCount: '{count, plural, =0 {Empty} one {# item} other {# items}}',
});

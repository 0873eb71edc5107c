import {listSubtree, type XmlElement} from '../xml/XmlElement';

const GENERATED_REVISION_PATTERN = /^Created from (Vectorworks|WYSIWYG)/;
const DUMMY_ATTRIBUTE_PATTERN = /^(Dummy|Dimmer\d+)$/;

function isDummyFunction({attributes}: XmlElement): boolean {
  const {Attribute = '', Name} = attributes;
  return (
    DUMMY_ATTRIBUTE_PATTERN.test(Attribute) ||
    (Attribute === 'Dimmer' && Name === '')
  );
}

/** Recognizes the FixtureType element that a visualizer generates when it lacks the real GDTF. */
export function isPlaceholder(
  fixture: XmlElement,
  revisions: string[],
): boolean {
  if (revisions.length > 0) {
    // A later revision under a manufacturer's name is someone's finished work.
    return (
      GENERATED_REVISION_PATTERN.test(revisions[0]) &&
      (revisions.length === 1 || fixture.attributes.Manufacturer === 'Custom')
    );
  }
  // Capture and Depence write no revision, and numbered dimmers or one nameless dimmer.
  const functions = listSubtree(fixture).filter(
    ({name}) => name === 'ChannelFunction',
  );
  return functions.length > 0 && functions.every(isDummyFunction);
}

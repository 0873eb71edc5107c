import type {NamedFile} from '../FileStore';

export interface ImportsScreenProps {
  Import: {file: NamedFile};
}

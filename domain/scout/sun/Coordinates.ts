export interface Coordinates {
  /** -90..90, positive to the north. */
  latitudeDeg: number;
  /** -180..180, positive to the east. */
  longitudeDeg: number;
}

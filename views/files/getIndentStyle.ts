const INDENT_WIDTH = 20;
/** A deeper indent would leave no room for the name on a phone. */
const MAX_INDENT_DEPTH = 6;

export function getIndentStyle(depth: number) {
  return {paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH};
}

export type NoProps = Record<never, never>;
